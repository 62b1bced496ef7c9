import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { ACCOUNTS } from '@/domain/ledger';
import { getDailySummary } from '@/services/reports/queries/getDailySummary';
import { getEndOfDay } from '@/services/reports/queries/getEndOfDay';
import { getProductSales } from '@/services/reports/queries/getProductSales';
import { getProfitAndLoss } from '@/services/reports/queries/getProfitAndLoss';
import { getSalesOverview } from '@/services/reports/queries/getSalesOverview';
import { getStockValue } from '@/services/reports/queries/getStockValue';
import { getTrialBalance } from '@/services/reports/queries/getTrialBalance';
import { getVatSummary } from '@/services/reports/queries/getVatSummary';
import { listDocumentAmounts } from '@/services/reports/queries/listDocumentAmounts';
import { listLedgerEntries } from '@/services/reports/queries/listLedgerEntries';
import { createTestContext } from '@test/support/createTestContext';

import { loadDocuments } from './loadDocuments';
import {
  filterByType,
  listEntries,
  recomputeOutputVatRates,
  recomputeSales,
  recomputeVatRates,
  sumAccounts,
  sumByProduct,
} from './recomputations';
import { runRandomCommands } from '../simulation/randomCommands';

const SALE_TYPES = ['sale', 'refund', 'void'];
const DEBT_PAYMENT_TYPES = ['customerPayment', 'customerPaymentReversal'];

let context;
let allDocuments;

// The history runs from 15 January to about 20 March 2027.
beforeAll(async () => {
  context = await createTestContext({ isPro: true });
  await runRandomCommands(context, { seed: Number(process.env.TEST_SEED ?? 1), commandCount: 800 });
  allDocuments = await loadDocuments(context);
});

async function sumDocumentList(range, listName) {
  return sumBy(await listDocumentAmounts(context, range, listName), (row) => row.amount);
}

describe.each([
  ['a few days', { startDate: '2027-01-20', endDate: '2027-01-24' }],
  ['a whole month', { startDate: '2027-02-01', endDate: '2027-02-28' }],
  ['a month between two partial months', { startDate: '2027-01-25', endDate: '2027-03-05' }],
])('compared with the documents of %s', (_description, range) => {
  let earlierDocuments;
  let documents;
  let salesByDate;

  beforeAll(() => {
    earlierDocuments = allDocuments.filter(({ businessDate }) => businessDate < range.startDate);
    documents = allDocuments.filter(
      ({ businessDate }) => businessDate >= range.startDate && businessDate <= range.endDate,
    );
    salesByDate = Object.entries(
      groupBy(filterByType(documents, ...SALE_TYPES), (sale) => sale.businessDate),
    );
  });

  test('the overview chart has the sales of each day', async () => {
    const { chart } = await getSalesOverview(context, { period: range });

    const getDayTotal = (date) =>
      recomputeSales(documents.filter((document) => document.businessDate === date)).totalSales;
    expect(chart.bars.map((bar) => bar.totalSales)).toEqual(chart.bars.map((bar) => getDayTotal(bar.start)));
    expect(sumBy(chart.bars, (bar) => bar.totalSales)).toBe(recomputeSales(documents).totalSales);
  });

  test('the daily summary has the totals of each day', async () => {
    const expectedDays = salesByDate.map(([businessDate, sales]) => ({
      businessDate,
      ...recomputeSales(sales),
    }));

    expect(expectedDays).not.toEqual([]);
    expect(await getDailySummary(context, range)).toEqual(expectedDays);
  });

  test('the end-of-day report has the same totals', async () => {
    expect(await getEndOfDay(context, range)).toMatchObject({
      sales: recomputeSales(documents),
      vatRates: recomputeOutputVatRates(documents),
    });
  });

  test('the end-of-day report lists every shift', async () => {
    const expectedShifts = uniq(documents.flatMap((document) => document.shiftId ?? [])).map((id) => {
      const [close] = allDocuments
        .filter(({ shiftId }) => shiftId === id)
        .flatMap(({ shiftCloses }) => shiftCloses);
      return close
        ? { id, expectedCash: close.expectedCash, countedCash: close.countedCash }
        : { id, status: 'open' };
    });

    expect((await getEndOfDay(context, range)).shifts).toMatchObject(expectedShifts);
  });

  test('the end-of-day cash movements sum to the cash posted outside sales, debts and shifts', async () => {
    const counterTypes = [...SALE_TYPES, ...DEBT_PAYMENT_TYPES, 'shiftOpen', 'shiftClose'];
    const otherDocuments = documents.filter((document) => !counterTypes.includes(document.type));

    expect(await sumDocumentList(range, 'cashMovements')).toBe(sumAccounts(otherDocuments, 'cash'));
  });

  test('the end-of-day debts given sum to the receivables of sales', async () => {
    const expectedAmount = sumAccounts(filterByType(documents, ...SALE_TYPES), 'receivables');

    expect(await sumDocumentList(range, 'debtsGiven')).toBe(expectedAmount);
  });

  test('the end-of-day debts collected sum to the receivables of debt payments', async () => {
    const expectedAmount = 0 - sumAccounts(filterByType(documents, ...DEBT_PAYMENT_TYPES), 'receivables');

    expect(await sumDocumentList(range, 'debtsCollected')).toBe(expectedAmount);
  });

  test('the end-of-day refunds sum to the refunded lines', async () => {
    expect(await sumDocumentList(range, 'refunds')).toBe(recomputeSales(documents).refundAmount);
  });

  test('the end-of-day voids sum to the voided lines', async () => {
    const expectedAmount = 0 - recomputeSales(filterByType(documents, 'void')).totalSales;

    expect(await sumDocumentList(range, 'voids')).toBe(expectedAmount);
  });

  test('the product sales equal the sale lines of each product', async () => {
    const products = await getProductSales(context, range);

    const rows = products.map(({ productId, quantity, totalSales, profit }) => [
      productId ?? '',
      { quantity, totalSales, profit },
    ]);
    expect(Object.fromEntries(rows)).toEqual(
      sumByProduct(
        documents.flatMap((document) => document.saleLines),
        {
          quantity: (line) => line.quantity * line.packSize,
          totalSales: (line) => line.lineTotal,
          profit: (line) => line.lineTotal - line.vatAmount - line.costAmount,
        },
      ),
    );
  });

  test('the VAT report equals the sale and delivery lines of each rate', async () => {
    expect(await getVatSummary(context, range)).toMatchObject({
      outputRates: recomputeOutputVatRates(documents),
      inputRates: recomputeVatRates(documents.flatMap((document) => document.deliveryLines)),
      dailyOutputRates: salesByDate.flatMap(([businessDate, sales]) =>
        recomputeOutputVatRates(sales).map((rate) => ({ businessDate, ...rate })),
      ),
      vatDue: 0 - sumAccounts(documents, 'vatPayable', 'vatReceivable'),
    });
  });

  test('the trial balance equals the entries of each account', async () => {
    const expectedRows = ACCOUNTS.map((account) => ({
      account,
      openingBalance: sumAccounts(earlierDocuments, account),
      debit: sumBy(listEntries(documents, account), (entry) => entry.debit),
      credit: sumBy(listEntries(documents, account), (entry) => entry.credit),
      closingBalance: sumAccounts([...earlierDocuments, ...documents], account),
    })).filter((row) => row.openingBalance !== 0 || row.debit + row.credit > 0);

    expect(await getTrialBalance(context, range)).toEqual(expectedRows);
  });

  test('the pages of each ledger account list every entry with its running balance', async () => {
    for (const account of ACCOUNTS) {
      const entries = [];
      let cursor = null;
      do {
        const page = await listLedgerEntries(context, { account, range, cursor, pageSize: 7 });
        entries.push(...page.rows);
        cursor = page.nextCursor;
      } while (cursor);

      let balance = sumAccounts(earlierDocuments, account);
      const expectedEntries = listEntries(documents, account).map(({ documentId, debit, credit }) => {
        balance += debit - credit;
        return { documentId, debit, credit, balance };
      });
      expect(entries).toMatchObject(expectedEntries);
    }
  });

  test('the net profit equals the change in the balance sheet accounts', async () => {
    const balanceSheetAccounts = ACCOUNTS.slice(0, ACCOUNTS.indexOf('sales'));

    const { netProfit } = await getProfitAndLoss(context, range);

    expect(netProfit).toBe(sumAccounts(documents, ...balanceSheetAccounts));
  });

  test('the stock value on endDate equals the movements of each product', async () => {
    const products = await getStockValue(context, { date: range.endDate });

    const rows = products.map(({ productId, quantity, stockValue }) => [productId, { quantity, stockValue }]);
    expect(Object.fromEntries(rows)).toEqual(
      sumByProduct(
        [...earlierDocuments, ...documents].flatMap((document) => document.movements),
        {
          quantity: (movement) => movement.quantityDelta,
          stockValue: (movement) => movement.valueDelta,
        },
      ),
    );
  });
});
