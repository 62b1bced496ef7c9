import { StyleSheet, View } from 'react-native';

import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { ReorderLine } from '@/services/reorder/getReorderList';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useTheme, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const URGENT_DAY_COUNT = 3;

export function ReorderRow({ line, onPress }: { line: ReorderLine; onPress: () => void }) {
  const { t, formatQuantity } = useLocalization();
  const theme = useTheme();

  function describeForecast(): { text: string; tone: Tone } {
    const count = line.remainingDayCount;
    if (line.quantity <= 0) return { text: t('purchasing.reorder.outOfStock'), tone: 'red' };
    if (count === null) return { text: t('purchasing.reorder.noRecentSales'), tone: 'neutral' };
    if (count === 0) return { text: t('purchasing.reorder.runsOutToday'), tone: 'red' };
    return {
      text: t('purchasing.reorder.lastsDays', { count }),
      tone: count <= URGENT_DAY_COUNT ? 'yellow' : 'neutral',
    };
  }

  const forecast = describeForecast();
  const orderText =
    line.orderQuantity > 0 ? formatQuantity(line.orderQuantity, line.unit) : t('purchasing.reorder.skipped');
  return (
    <ListRow
      label={[line.name, forecast.text, orderText].join(', ')}
      leading={<ProductIcon product={line} />}
      title={line.name}
      subtitle={
        line.tracksStock === 1 && (
          <Text variant="secondary">
            {line.quantity > 0 &&
              `${t('purchasing.reorder.remaining', { quantity: formatQuantity(line.quantity, line.unit) })} · `}
            <Text
              variant="secondary"
              weight={forecast.tone === 'neutral' ? 400 : 600}
              color={theme.tones[forecast.tone].text}
            >
              {forecast.text}
            </Text>
          </Text>
        )
      }
      detail={
        <View style={[styles.quantity, { backgroundColor: theme.background }]}>
          <Text variant={line.orderQuantity > 0 ? 'body' : 'secondary'} weight={600} align="center">
            {orderText}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: 48, paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.large },
});
