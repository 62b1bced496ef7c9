import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';

interface HeadlineAmountProps {
  label: string;
  amount: Money;
  /** A badge below the amount. */
  children?: ReactNode;
}

/** The one large figure at the top of a screen. */
export function HeadlineAmount({ label, amount, children }: HeadlineAmountProps) {
  const amountText = useLocalization().formatMoney(amount);
  return (
    <View style={styles.container}>
      <View accessible aria-label={`${label}: ${amountText}`} style={styles.figure}>
        <Text variant="secondary" align="center">
          {label}
        </Text>
        <FittedText variant="amount" align="center">
          {amountText}
        </FittedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingVertical: 12 },
  figure: { alignSelf: 'stretch' },
});
