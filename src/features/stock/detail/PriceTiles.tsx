import { compact } from 'es-toolkit/array';

import { FigureTiles } from '@/components/FigureTiles';
import { calculateMargin } from '@/domain/margin';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { useTheme } from '@/ui/theme';

export function PriceTiles({ product }: { product: ProductDetail }) {
  const { t, formatMoney, formatUnitPrice, formatPercent } = useLocalization();
  const theme = useTheme();
  const costPrice = product.costs?.costPrice ?? 0;
  const margin = product.isOpenPrice ? null : calculateMargin({ ...product, costPrice });
  const figures = compact([
    {
      label: t('stock.detail.price'),
      value: product.isOpenPrice ? t('stock.openPrice') : formatUnitPrice(product.salePrice, product.unit),
    },
    costPrice > 0 && { label: t('stock.detail.cost'), value: formatMoney(costPrice) },
    margin && {
      label: t('stock.detail.margin'),
      value: formatPercent(margin.marginBasisPoints),
      color: theme.tones[margin.profit < 0 ? 'red' : 'green'].text,
    },
  ]);
  return <FigureTiles figures={figures} />;
}
