import { getCurrentDate } from '@/services/getCurrentDate';
import { verifyIntegrity } from '@/services/ledger/verifyIntegrity';
import { getParty, getPartyKey } from '@/services/parties/getParty';
import { getTrialBalance } from '@/services/reports/queries/getTrialBalance';
import { getStockState } from '@test/support/getStockState';
import { recordExampleDay } from '@test/support/recordExampleDay';

// The expected figures were computed by a separate integer model of the accounting rules.

let day;

beforeAll(async () => {
  day = await recordExampleDay();
});

test('gives the closing trial balance to the cent', async () => {
  const currentDate = getCurrentDate(day.context.clock);

  const rows = await getTrialBalance(day.context, { startDate: currentDate, endDate: currentDate });

  expect(Object.fromEntries(rows.map((row) => [row.account, row.closingBalance]))).toEqual({
    cash: 406_00,
    externalFunds: 163_18,
    card: 674_90,
    receivables: 137_83,
    inventory: 3469_47,
    vatReceivable: 96_40,
    payables: -1592_20,
    vatPayable: -95_97,
    openingEquity: -3126_00,
    ownerEquity: -50_00,
    sales: -1574_99,
    salesReturns: 198_05,
    cashRounding: -20,
    cogs: 1058_13,
    inventoryLoss: 69_44,
    inventoryVariance: -19_04,
    expenses: 60_00,
    badDebt: 120_00,
    cashOverShort: 5_00,
  });
});

test('expects 411.00 in the drawer at close', () => {
  expect(day.closedShift).toMatchObject({ expectedCash: 411_00, difference: -5_00 });
});

test.each([
  ['customerA', 137_83],
  ['customerB', 0],
  ['supplier', 1592_20],
])('leaves %s with a balance of %i', async (partyName, balance) => {
  expect(await getParty(day.context, getPartyKey(day[partyName]))).toMatchObject({ balance });
});

test.each([
  ['bread', 51_000, 619_56],
  ['milk', 18_000, 619_41],
  ['cheese', 3350, 971_50],
  ['cola', 19_000, 779_00],
  ['detergent', 4000, 480_00],
])('leaves %s with quantity %i and value %i', async (productName, quantity, value) => {
  expect(await getStockState(day.context, day[productName].id)).toMatchObject({ quantity, value });
});

test('keeps every invariant', async () => {
  expect(await verifyIntegrity(day.context)).toEqual([]);
});
