import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import type { Money } from '@/domain/money';

import { listDrawerBalances } from './listDrawerBalances';
import { findBusiness } from '../business/getBusiness';
import type { ServiceContext } from '../ServiceContext';

/** Both amounts are debit balances, so `payables` is negative while the shop owes. */
interface AccountReconciliation {
  account: 'cash' | 'receivables' | 'payables' | 'inventory';
  ledgerBalance: Money;
  subledgerBalance: Money;
}

/** Without deviceId, the database is checked as the owner device's. */
export type LedgerContext = Pick<ServiceContext, 'database'> & { deviceId?: string };

/**
 * Only the owner device adjusts a reassigned drawer. A staff device may receive that drawer's documents
 * before the adjustment, so it takes the ledger balance of such a drawer as given.
 */
async function sumDrawerBalances(context: LedgerContext): Promise<Money> {
  const business = await findBusiness(context);
  const isStaffDevice = context.deviceId !== undefined && context.deviceId !== business?.ownerDeviceId;
  return sumBy(await listDrawerBalances(context), (drawer) =>
    isStaffDevice && drawer.isReassigned ? drawer.ledgerBalance : drawer.expectedBalance,
  );
}

/** Compares each control account with the drawers, customers, suppliers or stock that it summarizes. */
export async function reconcileAccounts(context: LedgerContext): Promise<AccountReconciliation[]> {
  const { rows } = await sql<AccountReconciliation>`
    with subledger (account, balance) as (values
      ('cash', cast(${await sumDrawerBalances(context)} as integer)),
      ('receivables', (select sum(balance) from partyBalance where partyType = 'customer')),
      ('payables', (select -sum(balance) from partyBalance where partyType = 'supplier')),
      ('inventory', (select sum(value) from stockLevel))
    )
    select account,
      coalesce((select sum(debit - credit) from accountDayTotal where account = subledger.account), 0) as ledgerBalance,
      coalesce(balance, 0) as subledgerBalance
    from subledger`.execute(context.database);
  return rows;
}
