import { sql } from 'kysely';

import type { DateRange } from '@/domain/calendarDate';
import { ACCOUNTS, type Account } from '@/domain/ledger';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';

/** A balance is debits − credits. debit and credit are the movement within the range. */
export interface AccountBalance {
  account: Account;
  openingBalance: Money;
  debit: Money;
  credit: Money;
  closingBalance: Money;
}

/** Returns the accounts that have an opening balance or a movement, in chart order. */
export async function getTrialBalance(context: ServiceContext, range: DateRange): Promise<AccountBalance[]> {
  await requireReportAccess(context, 'trialBalance', range);
  const { rows } = await sql<Omit<AccountBalance, 'openingBalance'>>`
    select account,
      sum(iif(businessDate >= ${range.startDate}, debit, 0)) as debit,
      sum(iif(businessDate >= ${range.startDate}, credit, 0)) as credit,
      sum(debit - credit) as closingBalance
    from accountDayTotal
    where businessDate <= ${range.endDate}
    group by account`.execute(context.database);
  return rows
    .filter((row) => row.debit !== 0 || row.credit !== 0 || row.closingBalance !== 0)
    .map((row) => ({ ...row, openingBalance: row.closingBalance - row.debit + row.credit }))
    .sort((first, second) => ACCOUNTS.indexOf(first.account) - ACCOUNTS.indexOf(second.account));
}
