import { HeadlineAmount } from '@/components/HeadlineAmount';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';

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
    <HeadlineAmount
      label={t('common.total')}
      value={formatMoney(total + roundingAmount)}
      caption={notes.join(' · ')}
    />
  );
}
