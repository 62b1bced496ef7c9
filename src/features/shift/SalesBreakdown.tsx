import { useLocalization } from '@/i18n/useLocalization';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import { listSalesRows } from '@/services/shifts/shiftSummaryRows';
import { Card } from '@/ui/Card';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { PaymentMethodChart } from './PaymentMethodChart';

export function SalesBreakdown({ summary }: { summary: ShiftSummary }) {
  const { t, formatMoney } = useLocalization();
  const { salesTotal, saleCount, paymentTotals } = summary;
  const rows = listSalesRows(summary, t);
  return (
    <>
      <SectionTitle title={t('shift.salesTitle', { amount: salesTotal })}>
        {saleCount > 0 && <Text variant="secondary">{t('shift.receiptCount', { count: saleCount })}</Text>}
      </SectionTitle>
      {paymentTotals.length > 0 && <PaymentMethodChart paymentTotals={paymentTotals} />}
      {rows.some((row) => row.key !== 'grossSales') && (
        <RowGroup>
          {rows.map(({ key, label, amount }) => (
            <ValueRow key={key} label={label} value={formatMoney(amount)} />
          ))}
        </RowGroup>
      )}
      {saleCount === 0 && rows.length === 0 && (
        <Card>
          <Text variant="secondary">{t('shift.noSales')}</Text>
        </Card>
      )}
    </>
  );
}
