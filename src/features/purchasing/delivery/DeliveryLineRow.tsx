import { StyleSheet, View } from 'react-native';

import { ProductIcon } from '@/components/product/ProductIcon';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import type { DeliveryDraftLine } from '@/services/deliveries/deliveryDraftLines';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

import { formatDeliveryLine } from '../formatDeliveryLine';
import { useLinePricing, type LineTerms } from './useLinePricing';

interface DeliveryLineRowProps {
  line: DeliveryDraftLine;
  terms: LineTerms;
  onPress: () => void;
  onAcceptPrice: (salePrice: Money) => unknown;
}

export function DeliveryLineRow({ line, terms, onPress, onAcceptPrice }: DeliveryLineRowProps) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const { product, newSalePrice } = line;
  const { invoiceUnitCost, invoiceAmount, suggestedPrice } = useLinePricing(line, terms);

  function renderBadge() {
    if (invoiceAmount === 0) return <Badge tone="yellow" label={t('purchasing.noCost')} />;
    if (newSalePrice === null) return null;
    return <Badge tone="green" label={t('purchasing.line.newPrice', { price: newSalePrice })} />;
  }

  return (
    <>
      <ListRow
        leading={<ProductIcon product={product} />}
        title={product.name}
        subtitle={formatDeliveryLine(localization, {
          ...line,
          unit: product.unit,
          unitCost: invoiceUnitCost,
        })}
        value={formatMoney(invoiceAmount)}
        detail={renderBadge()}
        onPress={onPress}
      />
      {suggestedPrice !== null && (
        <View style={styles.suggestion}>
          <Notice
            tone="yellow"
            message={t('purchasing.line.costRose')}
            action={{
              label: t('purchasing.line.useSuggestedPrice', { price: suggestedPrice }),
              onPress: () => onAcceptPrice(suggestedPrice),
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ suggestion: { marginHorizontal: -8, paddingBottom: 8 } });
