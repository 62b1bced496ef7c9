import { View } from 'react-native';

import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';

interface PaymentTotalProps {
  total: Money;
  vatTotal: Money;
  roundingAmount: Money;
}

export function PaymentTotal({ total, vatTotal, roundingAmount }: PaymentTotalProps) {
  const { t, formatMoney, formatSignedMoney } = useLocalization();
  const notes = [
    vatTotal > 0 && t('sell.includesVat', { vatTotal }),
    roundingAmount !== 0 && t('sell.cashRounding', { amount: formatSignedMoney(roundingAmount) }),
  ].filter(Boolean);
  return (
    <View accessible>
      <Text variant="secondary" align="center">
        {t('common.total')}
      </Text>
      <FittedText variant="amount" align="center">
        {formatMoney(total + roundingAmount)}
      </FittedText>
      {notes.length > 0 && (
        <Text variant="secondary" align="center">
          {notes.join(' · ')}
        </Text>
      )}
    </View>
  );
}
