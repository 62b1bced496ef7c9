import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Money } from '@/domain/money';
import { calculateChange } from '@/domain/salePayments';
import type { Localization } from '@/i18n/createLocalization';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';

import type { SaleDetail, SaleDetailLine } from '../sales/getSaleDetail';

export interface AmountRow {
  label: string;
  amount: Money;
}

export function formatReceiptNumber(receiptNumber: string, { direction }: Localization): string {
  return direction === 'rtl' ? isolateLeftToRight(receiptNumber) : receiptNumber;
}

export function formatReceiptTitle(receiptNumber: string, localization: Localization): string {
  return localization.t('sales.receiptTitle', {
    receiptNumber: formatReceiptNumber(receiptNumber, localization),
  });
}

/** Returns the quantity and unit price of line, such as `2 × €1.19`. */
export function formatLinePrice(line: SaleDetailLine, { formatQuantity, formatMoney }: Localization): string {
  return `${formatQuantity(Math.abs(line.quantity), line.unit)} × ${formatMoney(line.unitPrice)}`;
}

/** Returns what was handed over by each method, then the change. */
export function listPaymentRows(
  { payments }: Pick<SaleDetail, 'payments'>,
  { t }: Localization,
): AmountRow[] {
  const rows = payments.map(({ method, amount, tendered }) => ({
    label: t(`common.paymentMethods.${method}`),
    amount: tendered ?? amount,
  }));
  const change = calculateChange(payments);
  return change > 0 ? [...rows, { label: t('sales.change'), amount: change }] : rows;
}

/** Sums the stored VAT of the lines for each rate above zero. */
export function listVatRows({ lines }: Pick<SaleDetail, 'lines'>, { t }: Localization): AmountRow[] {
  const rates = uniq(lines.map((line) => line.vatRateBasisPoints)).filter((rate) => rate > 0);
  return rates
    .sort((first, second) => first - second)
    .map((rate) => ({
      label: t('sales.includedVat', { rate }),
      amount: sumBy(lines, (line) => (line.vatRateBasisPoints === rate ? line.vatAmount : 0)),
    }));
}

/** Returns the customer's new balance, if the document changed it. */
export function listBalanceRows(
  { customerBalance }: Pick<SaleDetail, 'customerBalance'>,
  { t }: Localization,
): AmountRow[] {
  if (customerBalance === null) return [];
  const label = t(customerBalance < 0 ? 'sales.balanceInCredit' : 'sales.balanceOwed');
  return [{ label, amount: Math.abs(customerBalance) }];
}
