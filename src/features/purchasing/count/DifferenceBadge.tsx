import { useLocalization } from '@/i18n/useLocalization';
import type { CountedProduct } from '@/services/stockCounts/countedProducts';
import { Badge } from '@/ui/Badge';

export function DifferenceBadge({ product }: { product: CountedProduct }) {
  const { t, formatQuantity } = useLocalization();
  const difference = product.countedQuantity - product.expectedQuantity;
  const quantity = formatQuantity(Math.abs(difference), product.unit);
  if (difference < 0) return <Badge tone="red" label={t('purchasing.count.shortBy', { quantity })} />;
  if (difference > 0) return <Badge tone="blue" label={t('purchasing.count.overBy', { quantity })} />;
  return <Badge tone="green" label={t('purchasing.count.matches')} />;
}
