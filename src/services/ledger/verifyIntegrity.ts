import { sql, type SqlBool } from 'kysely';

import { findStaleDerivedTables } from '@/database/derivedTables';

import { reconcileAccounts, type LedgerContext } from './reconcileAccounts';

/** Returns a description of each violated invariant; an empty list means that the books are consistent. */
export async function verifyIntegrity(context: LedgerContext): Promise<string[]> {
  const unbalancedDocuments = await context.database
    .selectFrom('ledgerEntry')
    .select('documentId')
    .groupBy('documentId')
    .having(sql<SqlBool>`sum(debit) <> sum(credit)`)
    .execute();
  const reconciliations = await reconcileAccounts(context);
  const staleTables = await findStaleDerivedTables(context.database);

  return [
    ...unbalancedDocuments.map(({ documentId }) => `Unbalanced document: documentId=${documentId}`),
    ...reconciliations
      .filter(({ ledgerBalance, subledgerBalance }) => ledgerBalance !== subledgerBalance)
      .map(
        ({ account, ledgerBalance, subledgerBalance }) =>
          `Unreconciled account: account=${account}, ledgerBalance=${ledgerBalance}, subledgerBalance=${subledgerBalance}`,
      ),
    ...staleTables.map((table) => `Stale derived table: table=${table}`),
  ];
}
