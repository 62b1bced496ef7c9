import { sql } from 'kysely';

import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';

/** Both amounts are debit balances, so `payables` is negative while the shop owes. */
export interface AccountReconciliation {
  account: 'cash' | 'receivables' | 'payables' | 'inventory';
  ledgerBalance: Money;
  subledgerBalance: Money;
}

/** The cash that a document moved, read from its own rows instead of its ledger entries. */
const DOCUMENT_CASH = sql`
  coalesce((select sum(amount) from salePayment where documentId = document.id and method = 'cash'), 0)
  + coalesce((select amount from cashMovement where documentId = document.id), 0)
  + coalesce((select iif(partyType = 'customer', -amount, amount)
              from partyTransaction where documentId = document.id and method = 'cash'), 0)
  - coalesce((select netTotal + vatTotal from delivery where documentId = document.id and method = 'cash'), 0)`;

/**
 * A drawer holds the counted cash of its latest shift or, while that shift is open, its float plus the
 * cash moved. The latest shift has the greatest shiftNumber, which a wrong clock cannot affect.
 */
const DRAWER_TOTAL = sql`
  select sum(coalesce(
    (select countedCash from document join shiftClose on documentId = document.id
      where shiftId = latestShift.id and type = 'shiftClose'),
    openingFloat + (select sum(${DOCUMENT_CASH}) from document where shiftId = latestShift.id)
  ))
  from (select documentId as id, openingFloat, max(shiftNumber) from shiftOpen group by drawerId) as latestShift`;

/** Compares each control account with the drawers, customers, suppliers or stock that it summarizes. */
export async function reconcileAccounts({
  database,
}: Pick<ServiceContext, 'database'>): Promise<AccountReconciliation[]> {
  const { rows } = await sql<AccountReconciliation>`
    with subledger (account, balance) as (values
      ('cash', (${DRAWER_TOTAL})),
      ('receivables', (select sum(balance) from partyBalance where partyType = 'customer')),
      ('payables', (select -sum(balance) from partyBalance where partyType = 'supplier')),
      ('inventory', (select sum(value) from stockLevel))
    )
    select account,
      coalesce((select sum(debit - credit) from accountDayTotal where account = subledger.account), 0) as ledgerBalance,
      coalesce(balance, 0) as subledgerBalance
    from subledger`.execute(database);
  return rows;
}
