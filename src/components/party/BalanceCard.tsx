import { StyleSheet, View } from 'react-native';

import { countDaysBetween } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyDetail } from '@/services/parties/getPartyDetail';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { FittedText } from '@/ui/FittedText';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { useCurrentDate } from '../contexts';
import { useBalanceStatus } from './useBalanceStatus';

export function BalanceCard({ party }: { party: PartyDetail }) {
  const { t } = useLocalization();
  const currentDate = useCurrentDate();
  const { label, amountText, color, badge } = useBalanceStatus(party);
  const { balance, creditLimit, lastPaymentDate } = party;

  function describeLastPayment(): string {
    if (lastPaymentDate === null) return t('customers.lastPayment.none');
    const dayCount = countDaysBetween(lastPaymentDate, currentDate);
    return dayCount > 0
      ? t('customers.lastPayment.daysAgo', { count: dayCount })
      : t('customers.lastPayment.today');
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <Text variant="secondary">{label}</Text>
          {balance > 0 && badge && <Badge {...badge} />}
        </View>
        <FittedText aria-label={`${label}: ${amountText}`} variant="amount" color={color}>
          {amountText}
        </FittedText>
      </View>
      {creditLimit !== null && (
        <ProgressBar
          label={t('customers.creditLimit')}
          fraction={balance / Math.max(creditLimit, 1)}
          color={color}
        />
      )}
      <View style={styles.row}>
        <Text variant="secondary">{describeLastPayment()}</Text>
        {creditLimit !== null && <Text variant="secondary">{t('customers.limit', { creditLimit })}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
