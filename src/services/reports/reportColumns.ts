/**
 * `date` is `YYYY-MM-DD`, and `dateTime` is `YYYY-MM-DD HH:mm` in the time zone of the recording phone.
 * `money`, `quantity` and `percent` are scaled integers.
 */
type ColumnKind = 'text' | 'date' | 'dateTime' | 'money' | 'quantity' | 'percent' | 'count';

/** Every column that a report can show. Its heading is the message `reports.columns.<column>`. */
export const COLUMN_KINDS = {
  accountName: 'text',
  categoryName: 'text',
  description: 'text',
  details: 'text',
  productName: 'text',

  businessDate: 'date',
  expiryDate: 'date',
  localTime: 'dateTime',

  idleDayCount: 'count',
  saleCount: 'count',
  quantity: 'quantity',
  margin: 'percent',
  salesShare: 'percent',
  vatRateBasisPoints: 'percent',

  amount: 'money',
  grossSales: 'money',
  refundAmount: 'money',
  totalSales: 'money',
  netSales: 'money',
  discountAmount: 'money',
  roundingAmount: 'money',
  costAmount: 'money',
  profit: 'money',
  grossProfit: 'money',
  netProfit: 'money',

  cashSales: 'money',
  cardSales: 'money',
  transferSales: 'money',
  creditSales: 'money',
  expectedCash: 'money',
  countedCash: 'money',
  cashDifference: 'money',

  netAmount: 'money',
  vatAmount: 'money',
  grossAmount: 'money',
  inputVat: 'money',
  outputVat: 'money',
  vatDue: 'money',

  debit: 'money',
  credit: 'money',
  balance: 'money',
  openingBalance: 'money',
  closingBalance: 'money',
  openingDebit: 'money',
  openingCredit: 'money',
  closingDebit: 'money',
  closingCredit: 'money',
  ledgerBalance: 'money',
  subledgerBalance: 'money',
  difference: 'money',

  stockValue: 'money',
  retailValue: 'money',
  slowMovingValue: 'money',
  expiringValue: 'money',
  chargedAmount: 'money',
  creditedAmount: 'money',
} as const satisfies Record<string, ColumnKind>;

export type ReportColumn = keyof typeof COLUMN_KINDS;
