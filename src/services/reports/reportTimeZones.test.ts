import { createReportContext, TEST_DAY } from '@test/support/createReportContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { sellAmount } from '@test/support/sellProduct';

import { buildReport } from './buildReport';
import { getMonthRange } from './calendarMonths';
import { getDailySummary } from './queries/getDailySummary';
import { getEndOfDay } from './queries/getEndOfDay';
import { getProductSales } from './queries/getProductSales';
import { getSalesOverview } from './queries/getSalesOverview';
import { listLedgerEntries } from './queries/listLedgerEntries';
import { createDayRange } from './reportPeriod';
import { closeShift } from '../shifts/closeShift';

const JANUARY = getMonthRange('2027-01-01');

function recordSaleAt(context, utcTime, utcOffsetHours, amount) {
  context.clock.setTime(Date.parse(`${utcTime}Z`));
  context.clock.setUtcOffsetMinutes(utcOffsetHours * 60);
  return sellAmount(context, amount);
}

test('a sale at 19:00 on 31 January at UTC−6 is in January', async () => {
  const context = await createReportContext();

  await recordSaleAt(context, '2027-02-01T01:00', -6, 500);

  expect(await getProductSales(context, JANUARY)).toMatchObject([{ totalSales: 500 }]);
});

describe('a shift that runs past midnight', () => {
  let context;

  beforeAll(async () => {
    context = await createReportContext();
    await recordSaleAt(context, '2027-01-15T23:59', 0, 500);
    await recordSaleAt(context, '2027-01-16T00:00', 0, 700);
    await closeShift(context, { countedCash: 11_200 });
  });

  test.each([
    ['2027-01-15', 500],
    ['2027-01-16', 700],
  ])('gives %s only its own sales', async (date, totalSales) => {
    expect((await getEndOfDay(context, createDayRange(date))).sales).toMatchObject({ totalSales });
  });

  test.each(['2027-01-15', '2027-01-16'])('is reconciled whole on %s', async (date) => {
    const { shifts } = await getEndOfDay(context, createDayRange(date));

    expect(shifts).toMatchObject([{ expectedCash: 11_200, difference: 0 }]);
  });

  test('is explained by a notice', async () => {
    const report = await buildReport(
      context,
      { reportId: 'endOfDay', range: TEST_DAY },
      createTestLocalization(),
    );

    expect(report.notices).toMatchObject([{ message: expect.stringContaining('past midnight') }]);
  });
});

test('an hour that repeats when daylight saving ends is one bar with both sales', async () => {
  const context = await createReportContext();
  await recordSaleAt(context, '2027-10-31T00:30', 2, 500);
  await recordSaleAt(context, '2027-10-31T01:10', 1, 700);

  const { chart } = await getSalesOverview(context, { period: 'today' });

  expect(chart.bars[0]).toEqual({ start: '2027-10-31T02', totalSales: 1200 });
});

describe('a time zone change that moves the date back', () => {
  let context;

  beforeAll(async () => {
    context = await createReportContext();
    await recordSaleAt(context, '2027-01-15T22:00', 3, 500);
    await recordSaleAt(context, '2027-01-15T22:30', 1, 700);
  });

  test('keeps each sale on the local date of its recording', async () => {
    expect(await getDailySummary(context, JANUARY)).toMatchObject([
      { businessDate: '2027-01-15', totalSales: 700 },
      { businessDate: '2027-01-16', totalSales: 500 },
    ]);
  });

  test('runs the ledger balance in the order of local dates', async () => {
    const page = await listLedgerEntries(context, { account: 'sales', range: JANUARY });

    expect(page.rows).toMatchObject([
      { localTime: '2027-01-15 23:30', balance: -700 },
      { localTime: '2027-01-16 01:00', balance: -1200 },
    ]);
  });
});

test('today is compared with yesterday up to the same local time', async () => {
  const context = await createReportContext();
  await recordSaleAt(context, '2027-01-15T11:00', 3, 500);
  await recordSaleAt(context, '2027-01-15T13:00', 3, 700);
  await recordSaleAt(context, '2027-01-16T12:00', 3, 900);

  expect(await getSalesOverview(context, { period: 'today' })).toMatchObject({
    totalSales: 900,
    previousSales: 500,
  });
});
