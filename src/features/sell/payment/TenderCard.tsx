import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { Card } from '@/ui/Card';
import { FittedText } from '@/ui/FittedText';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

import type { TenderEntry } from './useTenderEntry';

/** The typed amount beside its consequence: the change, or what is still to pay. */
export function TenderCard({ entry }: { entry: TenderEntry }) {
  const theme = useTheme();
  const { t, formatMoney } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const { input, method, amount, amountDue } = entry;

  function describeBalance() {
    if (entry.isShort)
      return {
        label: t('sell.remaining'),
        amount: amountDue - amount,
        color: entry.isSplit ? theme.text : theme.tones.red.text,
      };
    if (!entry.isSettled)
      return { label: t('sell.excess'), amount: amount - amountDue, color: theme.tones.red.text };
    return {
      label: t('sell.change'),
      amount: entry.change,
      color: entry.change > 0 ? theme.primary : theme.secondaryText,
    };
  }

  function renderFigure(label: string, text: string, color: string, align: 'start' | 'end') {
    return (
      <View accessible aria-label={`${label}: ${text}`} style={layoutStyles.fill}>
        <Text variant="secondary" align={align}>
          {label}
        </Text>
        <FittedText variant={isShortScreen ? 'subtitle' : 'title'} color={color} align={align}>
          {text}
        </FittedText>
      </View>
    );
  }

  const balance = describeBalance();
  return (
    <Card style={[layoutStyles.columns, isShortScreen && styles.compact]}>
      {renderFigure(
        t(method === 'cash' ? 'sell.received' : 'sell.amount'),
        input.value === null ? formatMoney(amountDue) : input.displayText,
        theme.text,
        'start',
      )}
      {renderFigure(balance.label, formatMoney(balance.amount), balance.color, 'end')}
    </Card>
  );
}

const styles = StyleSheet.create({ compact: { paddingVertical: 4 } });
