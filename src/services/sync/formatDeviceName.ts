import type { Localization } from '@/i18n/createLocalization';

import { getDeviceCode } from '../sales/getNextReceiptNumber';

/** An unnamed phone is labelled with the code that starts its receipt numbers. */
export function formatDeviceName(device: { id: string; name: string }, t: Localization['t']): string {
  return device.name || t('sync.unnamedDevice', { code: getDeviceCode(device.id) });
}
