import type { ServiceContext } from '../ServiceContext';

const DEVICE_CODE_LENGTH = 4;

/** Returns the random suffix of deviceId that identifies a phone on receipts. */
export function getDeviceCode(deviceId: string): string {
  return deviceId.slice(-DEVICE_CODE_LENGTH).toUpperCase();
}

/** Each phone numbers its own sales, so phones need no coordination. */
export async function getNextReceiptNumber({ database, deviceId }: ServiceContext): Promise<string> {
  const row = await database
    .selectFrom('deviceSaleCount')
    .select('saleCount')
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  return `${getDeviceCode(deviceId)}-${(row?.saleCount ?? 0) + 1}`;
}
