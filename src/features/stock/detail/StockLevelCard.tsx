import { StyleSheet, View } from 'react-native';

import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { FittedText } from '@/ui/FittedText';
import { layoutStyles } from '@/ui/layoutStyles';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';

import { useStatusLabels } from '../useStatusLabels';

export function StockLevelCard({ product }: { product: ProductDetail }) {
  const { t, formatQuantity } = useLocalization();
  const stockStatus = useStatusLabels().describeStock(product);
  const { unit, quantity, lowStockThreshold, costs } = product;

  if (!product.tracksStock) {
    return (
      <RowGroup>
        <ListRow
          leading={<ProductIcon product={product} />}
          title={t('stock.detail.untracked')}
          subtitle={t('stock.form.untrackedHint')}
        />
      </RowGroup>
    );
  }

  const quantityText = formatQuantity(quantity, unit);
  return (
    <Card>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.wrappingRow}>
            <Text aria-hidden variant="secondary">
              {t('stock.detail.inStock')}
            </Text>
            {stockStatus && <Badge {...stockStatus} />}
          </View>
          <FittedText variant="amount" aria-label={`${t('stock.detail.inStock')}: ${quantityText}`}>
            {quantityText}
          </FittedText>
        </View>
        <ProductIcon product={product} size={64} />
      </View>
      <View style={styles.captions}>
        {costs && costs.stockValue > 0 && (
          <Text variant="secondary" style={styles.caption}>
            {t('stock.detail.stockValue', { value: costs.stockValue })}
          </Text>
        )}
        {lowStockThreshold > 0 && (
          <Text variant="secondary" style={styles.caption}>
            {t('stock.detail.threshold', { quantity: formatQuantity(lowStockThreshold, unit) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  caption: { marginTop: 8 },
});
