import { compact } from 'es-toolkit/array';

import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import {
  formatLinePrice,
  listBalanceRows,
  listPaymentRows,
  listVatRows,
  type AmountRow,
} from '@/services/receipts/saleRows';
import type { SaleDetail, SaleDetailLine } from '@/services/sales/getSaleDetail';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { ValueRow } from '@/ui/ValueRow';

/** The lines, totals and payments of a sale, refund or void. */
export function SaleAmounts({ sale }: { sale: SaleDetail }) {
  const localization = useLocalization();
  const { t, formatMoney, formatSignedMoney } = localization;

  function renderLine(line: SaleDetailLine) {
    const discountText =
      line.discountAmount !== 0 && t('sales.lineDiscount', { amount: Math.abs(line.discountAmount) });
    return (
      <ListRow
        key={line.lineNumber}
        title={formatLineName(line, t)}
        subtitle={compact([formatLinePrice(line, localization), discountText]).join(' · ')}
        value={formatMoney(line.lineTotal)}
      />
    );
  }

  function renderAmountRow({ label, amount }: AmountRow, index: number) {
    return <ValueRow key={index} label={label} value={formatMoney(amount)} />;
  }

  return (
    <>
      <RowGroup>
        {sale.lines.map(renderLine)}
        {sale.roundingAmount !== 0 && (
          <ValueRow label={t('sales.rounding')} value={formatSignedMoney(sale.roundingAmount)} />
        )}
        <ValueRow label={t('common.total')} value={formatMoney(sale.paidTotal)} isTotal />
        {listVatRows(sale, localization).map(renderAmountRow)}
      </RowGroup>
      <SectionTitle title={t(sale.type === 'sale' ? 'sales.payment' : 'sales.paidBack')} />
      <RowGroup>
        {[...listPaymentRows(sale, localization), ...listBalanceRows(sale, localization)].map(
          renderAmountRow,
        )}
      </RowGroup>
    </>
  );
}
