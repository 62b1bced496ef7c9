import type { NewCartLine } from '@/domain/cart/Cart';
import type { Localization } from '@/i18n/createLocalization';

export function formatLineName({ name, packSize }: NewCartLine, t: Localization['t']): string {
  if (name === '') return t('common.amountOnlyLine');
  return packSize > 1 ? t('sell.packName', { name, packSize }) : name;
}
