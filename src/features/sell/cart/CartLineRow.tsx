import { compact } from 'es-toolkit/array';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CartLine } from '@/domain/cart/Cart';
import { calculateLineDiscount, calculateLineSubtotal } from '@/domain/cart/priceCart';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrowScreen } from '@/ui/useIsNarrowScreen';

import { QuantityStepper } from './QuantityStepper';
import { useStockWarning } from './useStockWarning';
import type { SetSellSheet } from '../SellSheets';

const MINIMUM_NAME_WIDTH = 76;
const PRICE_CHARACTER_WIDTH = 8;

export const CartLineRow = memo(function CartLineRow({
  line,
  setSheet,
}: {
  line: CartLine;
  setSheet: SetSellSheet;
}) {
  const { t, formatMoney, formatUnitPrice } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const name = formatLineName(line, t);
  const discountAmount = calculateLineDiscount(line);
  const discountText = discountAmount > 0 && formatMoney(-discountAmount);
  const priceText = formatUnitPrice(line.unitPrice, line.unit);
  const stockWarning = useStockWarning(line.productId);
  // When the unit price does not fit beside the stepper, the stepper and the total move to a second row.
  const descriptionWidth = Math.max(
    MINIMUM_NAME_WIDTH,
    formatMoney(line.unitPrice).length * PRICE_CHARACTER_WIDTH,
  );
  return (
    <View style={styles.row}>
      <Touchable
        label={t('sell.editLine', { name })}
        aria-valuetext={compact([priceText, discountText, stockWarning?.label]).join(', ')}
        onPress={() => setSheet({ type: 'lineMenu', line })}
        style={[styles.description, { flexBasis: descriptionWidth * fontScale }]}
      >
        <Text weight={500} numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary">{priceText}</Text>
          {discountText && <Badge tone="green" label={discountText} />}
          {stockWarning && <Badge {...stockWarning} />}
        </View>
      </Touchable>
      <View style={isNarrowScreen ? styles.stackedFigures : styles.figures}>
        <QuantityStepper line={line} onEdit={() => setSheet({ type: 'quantity', line })} />
        <Text weight={600} align="end" style={styles.total}>
          {formatMoney(calculateLineSubtotal(line))}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 8 },
  description: { flexGrow: 1, minHeight: 48, justifyContent: 'center' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  figures: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginStart: 'auto',
  },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2, marginStart: 'auto' },
  total: { minWidth: 56 },
});
