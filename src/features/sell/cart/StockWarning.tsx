import { useCurrentDate } from '@/components/contexts';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { sumProductQuantity } from '@/domain/cart/priceCart';
import { useLocalization } from '@/i18n/useLocalization';
import { getProductSummary } from '@/services/catalog/productSummary';
import { Badge } from '@/ui/Badge';

import { useCartState } from './CartProvider';

/** Warns of an expired batch, of stock that the sale takes below zero, or of low stock. It never blocks. */
export function StockWarning({ productId }: { productId: string }) {
  const { t, formatQuantity } = useLocalization();
  const currentDate = useCurrentDate();
  const { data: product } = useServiceQuery(getProductSummary, { productId });
  const cartQuantity = useCartState(({ cart }) => sumProductQuantity(cart, productId));
  if (!product?.tracksStock) return null;

  const remainingQuantity = product.quantity - cartQuantity;
  if (product.nearestExpiryDate !== null && product.nearestExpiryDate < currentDate)
    return <Badge tone="red" label={t('sell.expiredBatch')} />;
  if (product.quantity <= 0) return <Badge tone="red" label={t('sell.outOfStock')} />;
  if (remainingQuantity < 0)
    return (
      <Badge
        tone="red"
        label={t('sell.onlyInStock', { quantity: formatQuantity(product.quantity, product.unit) })}
      />
    );
  if (remainingQuantity > product.lowStockThreshold) return null;
  return (
    <Badge
      tone="yellow"
      label={t('sell.remainingStock', { quantity: formatQuantity(remainingQuantity, product.unit) })}
    />
  );
}
