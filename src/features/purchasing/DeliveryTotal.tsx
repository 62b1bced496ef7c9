import { HeadlineAmount } from '@/components/HeadlineAmount';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';

/** Shows magnitudes, because a supplier return stores negative totals. */
export function DeliveryTotal({ delivery }: { delivery: { netTotal: Money; vatTotal: Money } }) {
  const { t, formatMoney } = useLocalization();
  const netTotal = Math.abs(delivery.netTotal);
  const vatTotal = Math.abs(delivery.vatTotal);
  return (
    <HeadlineAmount
      label={t('common.total')}
      value={formatMoney(netTotal + vatTotal)}
      caption={vatTotal === 0 ? undefined : t('purchasing.vatBreakdown', { netTotal, vatTotal })}
    />
  );
}
