import type { Database } from '@/database/Database';

/** The keys of the local values that describe this phone, whichever data it holds. */
const PHONE_SETTING_KEYS = ['preferences', 'isPro', 'backupDirectory'];

export async function copyPhoneSettings(source: Database, target: Database): Promise<void> {
  const rows = await source
    .selectFrom('localValue')
    .selectAll()
    .where('key', 'in', PHONE_SETTING_KEYS)
    .execute();
  if (rows.length > 0) await target.replaceInto('localValue').values(rows).execute();
}
