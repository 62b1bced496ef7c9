import { sql } from 'kysely';

import { DomainError } from '@/domain/errors/DomainError';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { CURRENT_SHIFT_ID } from './currentShiftId';

export interface OpenShift {
  id: string;
  openedAt: number;
  openingFloat: Money;
}

/** Returns the open shift of this phone's drawer. */
export async function findOpenShift({ database, deviceId }: ServiceContext): Promise<OpenShift | null> {
  const shift = await database
    .selectFrom('shiftStatus')
    .innerJoin('shiftOpen', 'shiftOpen.documentId', 'shiftStatus.shiftId')
    .innerJoin('document', 'document.id', 'shiftStatus.shiftId')
    .select(['document.id', 'document.occurredAt as openedAt', 'shiftOpen.openingFloat'])
    .where(
      'shiftStatus.shiftId',
      '=',
      sql<string>`(select ${CURRENT_SHIFT_ID} from device where id = ${deviceId})`,
    )
    .where('shiftStatus.closeCount', '=', 0)
    .executeTakeFirst();
  return shift ?? null;
}

export async function requireOpenShift(context: ServiceContext): Promise<OpenShift> {
  const shift = await findOpenShift(context);
  if (!shift) throw new DomainError('shiftNotOpen');
  return shift;
}

interface Drawer {
  drawerId: string;
  /** The expected cash during a shift, and the last counted cash between shifts. */
  balance: Money;
  shiftCount: number;
}

export function getDrawer({ database, deviceId }: ServiceContext): Promise<Drawer> {
  return database
    .selectFrom('device')
    .leftJoin('drawerBalance', 'drawerBalance.drawerId', 'device.drawerId')
    .select([
      'device.drawerId',
      sql<Money>`coalesce(balance, 0)`.as('balance'),
      sql<number>`(
        select coalesce(max(shiftNumber), 0) from shiftOpen where drawerId = device.drawerId
      )`.as('shiftCount'),
    ])
    .where('device.id', '=', deviceId)
    .executeTakeFirstOrThrow();
}
