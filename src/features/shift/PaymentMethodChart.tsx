import { StyleSheet, View } from 'react-native';

import { PAYMENT_METHOD_APPEARANCE } from '@/components/paymentMethodAppearance';
import { useLocalization } from '@/i18n/useLocalization';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** A method whose refunds exceed its sales is in the legend but not in the bar. */
export function PaymentMethodChart({ paymentTotals }: Pick<ShiftSummary, 'paymentTotals'>) {
  const theme = useTheme();
  const { t, formatMoney } = useLocalization();
  const entries = paymentTotals.map(({ method, amount }) => ({
    label: t(`common.paymentMethods.${method}`),
    color: theme.tones[PAYMENT_METHOD_APPEARANCE[method].tone].text,
    amount,
  }));
  const segments = entries.filter((entry) => entry.amount > 0);
  return (
    <Card style={layoutStyles.stack}>
      {segments.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {segments.map(({ label, color, amount }) => (
            <View key={label} style={[styles.segment, { flexGrow: amount, backgroundColor: color }]} />
          ))}
        </View>
      )}
      <View style={layoutStyles.wrappingRow}>
        {entries.map(({ label, color, amount }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatMoney(amount)}`}
            style={styles.legendEntry}
          >
            <Text variant="secondary" color={color}>
              {label}
            </Text>
            <Text weight={600}>{formatMoney(amount)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 10, height: 10, borderRadius: RADIUS.full },
  legendEntry: { flexGrow: 1, maxWidth: '100%' },
});
