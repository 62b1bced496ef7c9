import type { Database } from '@/database/Database';

import { findBusiness } from '../business/getBusiness';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

/** The keys of the local values that describe this phone, whichever data it holds. */
const PHONE_SETTING_KEYS = ['preferences', 'alertSettings', 'paperWidthMm', 'backupDirectory'];

/** The keys of the local values that hold only for one business. */
const BUSINESS_SETTING_KEYS = ['isPro', 'ownerPin'];

export async function copyPhoneSettings(source: Database, target: Database): Promise<void> {
  const sourceBusiness = await findBusiness({ database: source });
  const targetBusiness = await findBusiness({ database: target });
  const isSameBusiness = sourceBusiness?.id === targetBusiness?.id;
  const keys = isSameBusiness ? [...PHONE_SETTING_KEYS, ...BUSINESS_SETTING_KEYS] : PHONE_SETTING_KEYS;
  const rows = await source.selectFrom('localValue').selectAll().where('key', 'in', keys).execute();
  if (rows.length > 0) await target.replaceInto('localValue').values(rows).execute();
  // A snapshot may have been taken in staff mode, under a PIN that no longer exists.
  await writeLocalValue({ database: target }, IS_STAFF_MODE_ACTIVE, false);
}
