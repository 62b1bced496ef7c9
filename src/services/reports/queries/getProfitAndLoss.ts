import { sumBy } from 'es-toolkit/math';

import type { DateRange } from '@/domain/calendarDate';
import type { Account } from '@/domain/ledger';
import type { Money } from '@/domain/money';

import { getTrialBalance, type AccountBalance } from './getTrialBalance';
import type { ServiceContext } from '../../ServiceContext';

const OTHER_RESULT_ACCOUNTS: Account[] = [
  'otherIncome',
  'cashRounding',
  'inventoryLoss',
  'inventoryVariance',
  'expenses',
  'badDebt',
  'cashOverShort',
];

/** amount is positive for income and negative for a cost. */
export interface ResultLine {
  account: Account;
  amount: Money;
}

function selectLines(balances: readonly AccountBalance[], accounts: readonly Account[]): ResultLine[] {
  return balances
    .filter(({ account, debit, credit }) => accounts.includes(account) && debit !== credit)
    .map(({ account, debit, credit }) => ({ account, amount: credit - debit }));
}

export async function getProfitAndLoss(context: ServiceContext, range: DateRange) {
  const balances = await getTrialBalance(context, range);
  const salesLines = selectLines(balances, ['sales', 'salesReturns']);
  const costLines = selectLines(balances, ['cogs']);
  const otherLines = selectLines(balances, OTHER_RESULT_ACCOUNTS);
  const netSales = sumBy(salesLines, (line) => line.amount);
  const grossProfit = netSales + sumBy(costLines, (line) => line.amount);
  const netProfit = grossProfit + sumBy(otherLines, (line) => line.amount);
  return { salesLines, costLines, otherLines, netSales, grossProfit, netProfit };
}
