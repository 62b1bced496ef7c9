import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DomainError } from '@/domain/errors/DomainError';
import type { Money } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetailLine } from '@/services/sales/getSaleDetail';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { NumberSheet } from '@/ui/sheets/NumberSheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface RefundLineRowProps {
  /** What remains of the sold line. */
  line: SaleDetailLine;
  quantity: Quantity;
  amount: Money;
  onChange: (quantity: Quantity) => void;
}

export function RefundLineRow({ line, quantity, amount, onChange }: RefundLineRowProps) {
  const theme = useTheme();
  const localization = useLocalization();
  const { t, formatMoney, formatQuantity } = localization;
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const name = formatLineName(line, t);
  const limitText = t('sales.refund.limit', { quantity: formatQuantity(line.quantity, line.unit) });
  // Weighed goods usually come back whole, so one step selects all of them.
  const step = line.unit === 'piece' ? ONE_UNIT : line.quantity;
  const addQuantity = (delta: Quantity) => onChange(clamp(quantity + delta, 0, line.quantity));

  function submitTypedQuantity(typedQuantity: Quantity) {
    if (typedQuantity > line.quantity) throw new DomainError('refundExceedsSale');
    onChange(typedQuantity);
  }

  const stepper = (
    <View style={[styles.stepper, { backgroundColor: theme.background }]}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('sales.refund.decrease', { name })}
        disabled={quantity === 0}
        onPress={() => addQuantity(-step)}
      />
      <Touchable
        label={t('sales.refund.quantity', { name })}
        aria-valuetext={formatQuantity(quantity, line.unit)}
        style={styles.quantity}
        onPress={() => setIsKeypadOpen(true)}
      >
        <Text weight={600}>{formatQuantity(quantity, line.unit)}</Text>
      </Touchable>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('sales.refund.increase', { name })}
        disabled={quantity === line.quantity}
        onPress={() => addQuantity(step)}
      />
    </View>
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={quantity > 0 ? `${limitText} · ${formatMoney(amount)}` : limitText}
        detail={stepper}
      />
      {isKeypadOpen && (
        <NumberSheet
          title={name}
          kind={line.unit}
          initialValue={quantity || line.quantity}
          getCaption={() => limitText}
          onSubmit={(value) => submitTypedQuantity(value ?? 0)}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.full },
  quantity: { minWidth: 36, alignItems: 'center', justifyContent: 'center' },
});
