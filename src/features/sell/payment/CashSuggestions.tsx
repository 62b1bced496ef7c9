import { StyleSheet, View } from 'react-native';

import { suggestCashAmounts } from '@/domain/tender';
import { useLocalization } from '@/i18n/useLocalization';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import type { TenderEntry } from './useTenderEntry';

export function CashSuggestions({ entry: { input, amountDue } }: { entry: TenderEntry }) {
  const theme = useTheme();
  const { t, currencyExponent, formatShortMoney } = useLocalization();
  return (
    <View style={layoutStyles.wrappingRow}>
      {[null, ...suggestCashAmounts(amountDue, currencyExponent)].map((amount) => {
        const label = amount === null ? t('sell.exact') : formatShortMoney(amount);
        const isSelected = amount === input.value;
        return (
          <Touchable
            key={label}
            label={label}
            aria-selected={isSelected}
            onPress={() => input.setValue(amount)}
            style={[styles.suggestion, { backgroundColor: isSelected ? theme.text : theme.surface }]}
          >
            <Text weight={600} align="center" color={isSelected ? theme.background : theme.text}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.small,
  },
});
