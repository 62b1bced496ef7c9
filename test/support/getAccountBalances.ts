import { sql } from 'kysely';

import type { ServiceContext } from '@/services/ServiceContext';

/** Returns debits − credits for each account with a non-zero balance. */
export async function getAccountBalances({ database }: ServiceContext) {
  const rows = await database
    .selectFrom('ledgerEntry')
    .select(['account', sql<number>`sum(debit - credit)`.as('balance')])
    .groupBy('account')
    .execute();
  return Object.fromEntries(rows.filter((row) => row.balance !== 0).map((row) => [row.account, row.balance]));
}
