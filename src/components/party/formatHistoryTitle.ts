import type { Localization } from '@/i18n/createLocalization';
import type { PartyHistoryEntry } from '@/services/parties/listPartyHistory';

export function formatHistoryTitle(
  { type, method, lineCount }: PartyHistoryEntry,
  t: Localization['t'],
): string {
  if (type === 'customerPayment' && method !== null && method !== 'credit') {
    return t(`customers.history.customerPayment.${method}`);
  }
  if (type === 'supplierPayment') {
    return t(`customers.history.supplierPayment.${method === 'cash' ? 'cash' : 'transfer'}`);
  }
  const title = t(`common.documentTypes.${type}`);
  if (lineCount === 0) return title;
  return t('customers.history.titleWithItems', { title, items: t('common.itemCount', { count: lineCount }) });
}
