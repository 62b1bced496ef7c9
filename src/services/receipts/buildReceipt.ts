import { compact } from 'es-toolkit/array';

import { ONE_UNIT } from '@/domain/quantity';
import type { Localization } from '@/i18n/createLocalization';
import { formatLineName } from '@/i18n/formatLineName';

import type { Receipt, ReceiptRow } from './Receipt';
import {
  formatLinePrice,
  formatReceiptTitle,
  listBalanceRows,
  listPaymentRows,
  listVatRows,
  type AmountRow,
} from './saleRows';
import type { Business } from '../business/getBusiness';
import type { SaleDetail, SaleDetailLine } from '../sales/getSaleDetail';

type ReceiptBusiness = Pick<Business, 'name' | 'receiptHeader' | 'receiptFooter'>;

export type ReceiptSale = Pick<
  SaleDetail,
  | 'type'
  | 'receiptNumber'
  | 'reversalStatus'
  | 'occurredAt'
  | 'customerName'
  | 'customerBalance'
  | 'lines'
  | 'roundingAmount'
  | 'paidTotal'
  | 'payments'
>;

function buildCenteredRows(text: string): ReceiptRow[] {
  return compact(text.split('\n').map((line) => line.trim())).map((label) => ({ style: 'centered', label }));
}

function buildReferenceRows(sale: ReceiptSale, localization: Localization): ReceiptRow[] {
  const { t, formatDateTime } = localization;
  return compact<ReceiptRow | false>([
    sale.type !== 'sale' && { style: 'title', label: t(`common.documentTypes.${sale.type}`) },
    sale.reversalStatus !== null && { style: 'title', label: t(`sales.status.${sale.reversalStatus}`) },
    { style: 'centered', label: formatReceiptTitle(sale.receiptNumber, localization) },
    { style: 'centered', label: formatDateTime(sale.occurredAt) },
    sale.customerName !== null && {
      style: 'centered',
      label: `${t('sales.customer')}: ${sale.customerName}`,
    },
  ]);
}

function buildLineRows(line: SaleDetailLine, localization: Localization): ReceiptRow[] {
  const { t, formatMoney } = localization;
  const { lineTotal, discountAmount } = line;
  const isSinglePiece = line.unit === 'piece' && Math.abs(line.quantity) === ONE_UNIT;
  return compact<ReceiptRow | false>([
    {
      style: 'plain',
      label: formatLineName(line, t),
      value: formatMoney(lineTotal + discountAmount),
    },
    !isSinglePiece && { style: 'detail', label: formatLinePrice(line, localization) },
    discountAmount !== 0 && {
      style: 'detail',
      label: t('sales.discount'),
      value: formatMoney(-discountAmount),
    },
  ]);
}

/** Lays out the receipt of a sale, refund or void in the language of localization. */
export function buildReceipt(
  sale: ReceiptSale,
  business: ReceiptBusiness,
  localization: Localization,
): Receipt {
  const { t, formatMoney, direction } = localization;
  const buildAmountRows = (style: ReceiptRow['style'], rows: AmountRow[]) =>
    rows.map(({ label, amount }) => ({ style, label, value: formatMoney(amount) }));
  const roundingRows =
    sale.roundingAmount === 0 ? [] : [{ label: t('sales.rounding'), amount: sale.roundingAmount }];

  const sections: ReceiptRow[][] = [
    [{ style: 'title', label: business.name }, ...buildCenteredRows(business.receiptHeader)],
    buildReferenceRows(sale, localization),
    sale.lines.flatMap((line) => buildLineRows(line, localization)),
    [
      ...buildAmountRows('plain', roundingRows),
      { style: 'total', label: t('common.total'), value: formatMoney(sale.paidTotal) },
      ...buildAmountRows('detail', listVatRows(sale, localization)),
    ],
    buildAmountRows('plain', [
      ...listPaymentRows(sale, localization),
      ...listBalanceRows(sale, localization),
    ]),
    [...buildCenteredRows(business.receiptFooter), { style: 'centered', label: t('sales.notTaxInvoice') }],
  ];
  return { direction, sections };
}
