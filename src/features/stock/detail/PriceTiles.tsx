import { StyleSheet, View } from 'react-native';

import { calculateMargin } from '@/domain/margin';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

function FigureTile({ label, value, color }: { label: string; value: string; color?: string }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="secondary">{label}</Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </Card>
  );
}

export function PriceTiles({ product }: { product: ProductDetail }) {
  const { t, formatMoney, formatUnitPrice, formatPercent } = useLocalization();
  const theme = useTheme();
  const costPrice = product.costs?.costPrice ?? 0;
  const margin = product.isOpenPrice ? null : calculateMargin({ ...product, costPrice });
  return (
    <View style={layoutStyles.wrappingRow}>
      <FigureTile
        label={t('stock.detail.price')}
        value={product.isOpenPrice ? t('stock.openPrice') : formatUnitPrice(product.salePrice, product.unit)}
      />
      {costPrice > 0 && <FigureTile label={t('stock.detail.cost')} value={formatMoney(costPrice)} />}
      {margin && (
        <FigureTile
          label={t('stock.detail.margin')}
          value={formatPercent(margin.marginBasisPoints)}
          color={theme.tones[margin.profit < 0 ? 'red' : 'green'].text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', padding: 12 } });
