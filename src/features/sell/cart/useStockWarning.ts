import { useCurrentDate } from '@/components/contexts';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { sumProductQuantity } from '@/domain/cart/priceCart';
import { useLocalization } from '@/i18n/useLocalization';
import { getProductSummary } from '@/services/catalog/productSummary';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Tone } from '@/ui/theme';

import { useCartState } from './CartProvider';

/** An amount-only line has no product. */
async function findLineProduct(context: ServiceContext, productId: string | null) {
  return productId === null ? null : getProductSummary(context, { productId });
}

/** Warns of an expired batch, of stock that the sale takes below zero, or of low stock. It never blocks. */
export function useStockWarning(productId: string | null): { tone: Tone; label: string } | null {
  const { t, formatQuantity } = useLocalization();
  const currentDate = useCurrentDate();
  const { data: product } = useServiceQuery(findLineProduct, productId);
  const cartQuantity = useCartState(({ cart }) =>
    productId === null ? 0 : sumProductQuantity(cart, productId),
  );
  if (!product?.tracksStock) return null;

  const remainingQuantity = product.quantity - cartQuantity;
  if (product.nearestExpiryDate !== null && product.nearestExpiryDate < currentDate)
    return { tone: 'red', label: t('sell.expiredBatch') };
  if (product.quantity <= 0) return { tone: 'red', label: t('sell.outOfStock') };
  if (remainingQuantity < 0)
    return {
      tone: 'red',
      label: t('sell.onlyInStock', { quantity: formatQuantity(product.quantity, product.unit) }),
    };
  if (remainingQuantity > product.lowStockThreshold) return null;
  return {
    tone: 'yellow',
    label: t('sell.remainingStock', { quantity: formatQuantity(remainingQuantity, product.unit) }),
  };
}
