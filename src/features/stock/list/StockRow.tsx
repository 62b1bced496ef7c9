import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

import { useStatusLabels } from '../useStatusLabels';

export const StockRow = memo(function StockRow({ product }: { product: ProductSummary }) {
  const { t, formatQuantity, formatUnitPrice } = useLocalization();
  const theme = useTheme();
  const navigation = useNavigation();
  const { describeStock, describeExpiry } = useStatusLabels();

  const priceText = product.isOpenPrice
    ? t('stock.openPrice')
    : formatUnitPrice(product.salePrice, product.unit);
  const quantityText = product.tracksStock ? formatQuantity(product.quantity, product.unit) : undefined;
  const stockStatus = describeStock(product);
  const expiry = product.nearestExpiryDate === null ? null : describeExpiry(product.nearestExpiryDate);

  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={
        <Text variant="secondary">
          {expiry ? `${priceText} · ` : priceText}
          {expiry && (
            <Text
              variant="secondary"
              weight={expiry.tone === 'neutral' ? 400 : 600}
              color={theme.tones[expiry.tone].text}
            >
              {expiry.label}
            </Text>
          )}
        </Text>
      }
      value={quantityText}
      detail={stockStatus && <Badge {...stockStatus} />}
      label={[product.name, priceText, quantityText, stockStatus?.label, expiry?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  );
});
