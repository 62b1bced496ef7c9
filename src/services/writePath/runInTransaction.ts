import type { Transaction } from 'kysely';

import type { Tables } from '@/database/Database';

import type { ServiceContext } from '../ServiceContext';

export interface TransactionContext extends ServiceContext {
  database: Transaction<Tables>;
}

function isTransactionContext(context: ServiceContext): context is TransactionContext {
  return context.database.isTransaction;
}

/**
 * Runs callback in a transaction, or in the one that context already has, so that commands compose.
 * callback must use its own argument: a query on the outer context waits for the transaction forever.
 */
export function runInTransaction<Result>(
  context: ServiceContext,
  callback: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  if (isTransactionContext(context)) return callback(context);
  return context.database.transaction().execute((database) => callback({ ...context, database }));
}
