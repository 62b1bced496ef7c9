import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues, pickBy } from 'es-toolkit/object';

import type { Account } from '@/domain/ledger';

import type { StoredDocument } from './loadDocuments';

export function filterByType(documents: StoredDocument[], ...types: string[]) {
  return documents.filter((document) => types.includes(document.type));
}

export function listEntries(documents: StoredDocument[], account: Account) {
  return documents.flatMap((document) => document.entries).filter((entry) => entry.account === account);
}

/** Returns debits − credits over accounts. */
export function sumAccounts(documents: StoredDocument[], ...accounts: Account[]) {
  const entries = accounts.flatMap((account) => listEntries(documents, account));
  return sumBy(entries, (entry) => entry.debit - entry.credit);
}

function sumLines(
  documents: StoredDocument[],
  getValue: (line: StoredDocument['saleLines'][number]) => number,
) {
  return sumBy(
    documents.flatMap((document) => document.saleLines),
    getValue,
  );
}

export function recomputeSales(documents: StoredDocument[]) {
  const payments = documents.flatMap((document) => document.payments);
  const sumPayments = (method: string) =>
    sumBy(payments, (payment) => (payment.method === method ? payment.amount : 0));
  return {
    saleCount: filterByType(documents, 'sale').length - filterByType(documents, 'void').length,
    grossSales: sumLines(filterByType(documents, 'sale', 'void'), (line) => line.lineTotal),
    refundAmount: sumLines(filterByType(documents, 'refund'), (line) => -line.lineTotal),
    totalSales: sumLines(documents, (line) => line.lineTotal),
    cashSales: sumPayments('cash'),
    cardSales: sumPayments('card'),
    transferSales: sumPayments('transfer'),
    creditSales: sumPayments('credit'),
    roundingAmount: 0 - sumAccounts(documents, 'cashRounding'),
    discountAmount: sumLines(documents, (line) => line.discountAmount),
    vatAmount: sumLines(documents, (line) => line.vatAmount),
    costAmount: sumLines(documents, (line) => line.costAmount),
    profit: sumLines(documents, (line) => line.lineTotal - line.vatAmount - line.costAmount),
    uncostedAmount: sumLines(documents, (line) => (line.costAmount === 0 ? line.lineTotal : 0)),
  };
}

export function recomputeVatRates(
  lines: { vatRateBasisPoints: number; netAmount: number; vatAmount: number }[],
) {
  const rates = uniq(lines.map((line) => line.vatRateBasisPoints)).sort((first, second) => first - second);
  return rates.map((vatRateBasisPoints) => {
    const rateLines = lines.filter((line) => line.vatRateBasisPoints === vatRateBasisPoints);
    const netAmount = sumBy(rateLines, (line) => line.netAmount);
    const vatAmount = sumBy(rateLines, (line) => line.vatAmount);
    return { vatRateBasisPoints, netAmount, vatAmount, grossAmount: netAmount + vatAmount };
  });
}

export function recomputeOutputVatRates(documents: StoredDocument[]) {
  const lines = documents.flatMap((document) => document.saleLines);
  return recomputeVatRates(lines.map((line) => ({ ...line, netAmount: line.lineTotal - line.vatAmount })));
}

/** Returns the totals of each product id, without the products whose totals are all zero. */
export function sumByProduct<Row extends { productId: string | null }>(
  rows: Row[],
  valueGetters: Record<string, (row: Row) => number>,
) {
  const totalsByProductId = mapValues(
    groupBy(rows, (row) => row.productId ?? ''),
    (productRows) => mapValues(valueGetters, (getValue) => sumBy(productRows, getValue)),
  );
  return pickBy(totalsByProductId, (totals) => Object.values(totals).some((total) => total !== 0));
}
