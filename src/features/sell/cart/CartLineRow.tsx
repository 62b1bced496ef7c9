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
import { StockWarning } from './StockWarning';
import type { OpenSellSheet } from '../SellSheets';

const MINIMUM_NAME_WIDTH = 76;
const PRICE_CHARACTER_WIDTH = 8;

export const CartLineRow = memo(function CartLineRow({
  line,
  openSheet,
}: {
  line: CartLine;
  openSheet: OpenSellSheet;
}) {
  const { t, formatMoney, formatUnitPrice } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const name = formatLineName(line, t);
  const discountAmount = calculateLineDiscount(line);
  // When the unit price does not fit beside the stepper, the stepper and the total move to a second row.
  const descriptionWidth = Math.max(
    MINIMUM_NAME_WIDTH,
    formatMoney(line.unitPrice).length * PRICE_CHARACTER_WIDTH,
  );
  return (
    <View style={styles.row}>
      <Touchable
        label={t('sell.editLine', { name })}
        onPress={() => openSheet({ type: 'lineMenu', line })}
        style={[styles.description, { flexBasis: descriptionWidth * fontScale }]}
      >
        <Text weight={500} numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary">{formatUnitPrice(line.unitPrice, line.unit)}</Text>
          {discountAmount > 0 && <Badge tone="green" label={formatMoney(-discountAmount)} />}
          {line.productId !== null && <StockWarning productId={line.productId} />}
        </View>
      </Touchable>
      <View style={isNarrowScreen ? styles.stackedFigures : styles.figures}>
        <QuantityStepper line={line} onEdit={() => openSheet({ type: 'quantity', line })} />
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
