import { ProductIcon } from '@/components/product/ProductIcon';
import { calculateMargin } from '@/domain/margin';
import { applyPriceRule, type PriceRule } from '@/domain/priceChange';
import { useLocalization } from '@/i18n/useLocalization';
import type { ScopedProduct } from '@/services/pricing/pricePreview';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function PricePreviewRow({ product, rule }: { product: ScopedProduct; rule: PriceRule | null }) {
  const { t, formatMoney } = useLocalization();
  const theme = useTheme();
  const salePrice = rule ? applyPriceRule(product, rule) : product.salePrice;
  const isChanged = salePrice !== product.salePrice;

  function renderMargin() {
    const margin = calculateMargin({ ...product, salePrice });
    if (product.costPrice === 0) return t('purchasing.noCost');
    if (margin && margin.profit >= 0) return t('purchasing.prices.margin', margin);
    return (
      <Text variant="secondary" weight={600} color={theme.tones.red.text}>
        {t('purchasing.prices.belowCost')}
      </Text>
    );
  }

  const comparison = isChanged
    ? t('purchasing.prices.oldPrice', { price: product.salePrice })
    : t('purchasing.prices.unchanged');
  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={renderMargin()}
      value={formatMoney(salePrice)}
      valueColor={isChanged ? theme.primary : undefined}
      detail={rule && comparison}
    />
  );
}
