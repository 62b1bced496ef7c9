import { sql } from 'kysely';
import * as v from 'valibot';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

const alertSettingsSchema = v.object({ isEnabled: v.boolean(), wasPermissionOffered: v.boolean() });

type AlertSettings = v.InferOutput<typeof alertSettingsSchema>;

const ALERT_SETTINGS: LocalValue<AlertSettings> = {
  key: 'alertSettings',
  schema: alertSettingsSchema,
  defaultValue: { isEnabled: true, wasPermissionOffered: false },
};

export function getAlertSettings(context: ServiceContext): Promise<AlertSettings> {
  return readLocalValue(context, ALERT_SETTINGS);
}

/** Records the user's choice, after which the permission is not offered again. */
export function setAlertsEnabled(context: ServiceContext, isEnabled: boolean): Promise<void> {
  return writeLocalValue(context, ALERT_SETTINGS, { isEnabled, wasPermissionOffered: true });
}

/** True once a product has an expiry date or a low-stock threshold, until the user has made a choice. */
export async function shouldOfferAlerts(context: ServiceContext): Promise<boolean> {
  if ((await getAlertSettings(context)).wasPermissionOffered) return false;
  const { rows } = await sql`
    select 1 from expiryBatch where quantity > 0
    union all select 1 from product where lowStockThreshold > 0
    limit 1`.execute(context.database);
  return rows.length > 0;
}
