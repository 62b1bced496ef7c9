import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import type { Customer } from '@/services/customers/getCustomer';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { useTheme } from '@/ui/theme';
import { ValueRow } from '@/ui/ValueRow';

interface CreditSummaryProps {
  customer: Customer;
  creditAmount: Money;
  onChangeCustomer?: () => void;
}

export function CreditSummary({
  customer: { name, balance, creditLimit },
  creditAmount,
  onChangeCustomer,
}: CreditSummaryProps) {
  const theme = useTheme();
  const { t, formatMoney, formatSignedMoney } = useLocalization();
  const newBalance = balance + creditAmount;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name={name} tone="blue" />}
        title={name}
        subtitle={creditLimit === null ? '' : t('sell.creditLimit', { creditLimit })}
        hasChevron={Boolean(onChangeCustomer)}
        onPress={onChangeCustomer}
      />
      <ValueRow label={t('sell.currentBalance')} value={formatMoney(balance)} />
      <ValueRow label={t('sell.thisSale')} value={formatSignedMoney(creditAmount)} />
      <ValueRow
        isTotal
        label={t('sell.newBalance')}
        value={formatMoney(newBalance)}
        valueColor={newBalance > (creditLimit ?? Infinity) ? theme.tones.red.text : undefined}
      />
    </RowGroup>
  );
}
