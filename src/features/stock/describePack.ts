import { ONE_UNIT } from '@/domain/quantity';
import type { Localization } from '@/i18n/createLocalization';
import type { ProductBarcode } from '@/services/catalog/productInputSchema';
import type { ProductSummary } from '@/services/catalog/productSummary';

/** Returns what one scan of barcode sells, or undefined for one unit at the product's own price. */
export function describePack(
  { t, formatQuantity }: Localization,
  { packSize, packPrice }: ProductBarcode,
  { unit, salePrice }: Pick<ProductSummary, 'unit' | 'salePrice'>,
): string | undefined {
  if (packSize === 1 && packPrice === null) return undefined;
  return t('stock.pack', {
    quantity: formatQuantity(packSize * ONE_UNIT, unit),
    price: packPrice ?? packSize * salePrice,
  });
}
