import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { listCategories } from './categories';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntities } from '../writePath/writeEntities';

const moveCategoryInputSchema = v.object({ categoryId: idSchema, offset: v.picklist([-1, 1]) });

/** Swaps the category with the one at offset from it. Does nothing at either end of the list. */
export function moveCategory(
  context: ServiceContext,
  input: v.InferInput<typeof moveCategoryInputSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { categoryId, offset } = parseInput(moveCategoryInputSchema, input);
    await requireOwnerRole(transaction);
    const ids = (await listCategories(transaction)).map((category) => category.id);
    const index = ids.indexOf(categoryId);
    const adjacentId = ids[index + offset];
    if (index === -1 || adjacentId === undefined) return;

    ids[index] = adjacentId;
    ids[index + offset] = categoryId;
    // Renumbering also separates equal sortOrder values from a merge.
    await updateEntities(
      transaction,
      'category',
      ids.map((id, newIndex) => ({ id, patch: { sortOrder: newIndex + 1 } })),
    );
  });
}
