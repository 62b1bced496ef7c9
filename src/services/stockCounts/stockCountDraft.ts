import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

/** A null categoryId counts the whole shop. */
const stockCountDraftSchema = v.object({ categoryId: v.nullable(idSchema) });
type StockCountDraft = v.InferOutput<typeof stockCountDraftSchema>;

const STOCK_COUNT_DRAFT: LocalValue<StockCountDraft | null> = {
  key: 'draft:stockCount',
  schema: v.nullable(stockCountDraftSchema),
  defaultValue: null,
};

/** Returns null when no count is in progress. */
export async function findStockCountDraft(context: ServiceContext): Promise<StockCountDraft | null> {
  await requireOwnerRole(context);
  return readLocalValue(context, STOCK_COUNT_DRAFT);
}

export async function startStockCount(context: ServiceContext, input: StockCountDraft): Promise<void> {
  await requireOwnerRole(context);
  await writeLocalValue(context, STOCK_COUNT_DRAFT, parseInput(stockCountDraftSchema, input));
}

export function clearStockCountDraft(context: ServiceContext): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    await writeLocalValue(transaction, STOCK_COUNT_DRAFT, null);
    await transaction.database.deleteFrom('stockCountDraftLine').execute();
  });
}
