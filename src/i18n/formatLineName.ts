import type { Localization } from './createLocalization';

/** Names a line of a cart or a sale. An empty name marks a line that was sold by amount. */
export function formatLineName(
  { name, packSize }: { name: string; packSize: number },
  t: Localization['t'],
): string {
  if (name === '') return t('common.amountOnlyLine');
  return packSize > 1 ? t('sales.packName', { name, packSize }) : name;
}
