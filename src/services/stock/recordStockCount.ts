import { uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';

import { bindList } from '@/database/sqlFragments';
import { idSchema, noteSchema, quantitySchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { appendStockCount } from './appendStockCount';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

const countLineSchema = v.object({
  productId: idSchema,
  countedQuantity: quantitySchema,
  expectedQuantity: v.optional(v.pipe(v.number(), v.safeInteger())),
  countedAt: v.optional(v.pipe(v.number(), v.safeInteger())),
});

const stockCountInputSchema = v.object({
  lines: v.pipe(
    v.array(countLineSchema),
    v.nonEmpty('valueRequired'),
    v.check((lines) => uniqBy(lines, (line) => line.productId).length === lines.length),
  ),
  note: v.optional(noteSchema, ''),
});

/** Skips a product that was archived, or stopped tracking stock, after it was counted. */
export function recordStockCount(
  context: ServiceContext,
  input: v.InferInput<typeof stockCountInputSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { lines, note } = parseInput(stockCountInputSchema, input);
    await requireOwnerRole(transaction);
    const skippedProducts = await transaction.database
      .selectFrom('product')
      .select('id')
      .where('id', 'in', bindList(lines.map((line) => line.productId)))
      .where(({ or }) => or({ isArchived: 1, tracksStock: 0 }))
      .execute();
    const skippedIds = new Set(skippedProducts.map((product) => product.id));
    await appendStockCount(transaction, {
      lines: lines.filter((line) => !skippedIds.has(line.productId)),
      reason: 'correction',
      note,
    });
  });
}
