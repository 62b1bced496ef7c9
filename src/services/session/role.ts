import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';

import { findBusiness } from '../business/getBusiness';
import { readLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

export type Role = 'owner' | 'staff';

/** True while the owner's phone is locked into the staff role. */
export const IS_STAFF_MODE_ACTIVE: LocalValue<boolean> = {
  key: 'isStaffModeActive',
  schema: v.boolean(),
  defaultValue: false,
};

/** A phone without a business has the owner role, so that it can create or restore one. */
export async function getRole(context: ServiceContext): Promise<Role> {
  const business = await findBusiness(context);
  if (business && business.ownerDeviceId !== context.deviceId) return 'staff';
  return (await readLocalValue(context, IS_STAFF_MODE_ACTIVE)) ? 'staff' : 'owner';
}

export async function requireOwnerRole(context: ServiceContext): Promise<void> {
  if ((await getRole(context)) !== 'owner') throw new DomainError('ownerRoleRequired');
}
