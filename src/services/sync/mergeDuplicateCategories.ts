import { sortBy } from 'es-toolkit/array';

import { foldSearchText } from '@/domain/searchText';

import type { Conflict } from './conflicts';
import { listCategories } from '../catalog/categories';
import type { TransactionContext } from '../writePath/runInTransaction';
import { updateEntities, updateEntity } from '../writePath/writeEntities';

async function replaceCategory(transaction: TransactionContext, duplicateId: string, categoryId: string) {
  const products = await transaction.database
    .selectFrom('product')
    .select('id')
    .where('categoryId', '=', duplicateId)
    .execute();
  await updateEntities(
    transaction,
    'product',
    products.map(({ id }) => ({ id, patch: { categoryId } })),
  );
  await updateEntity(transaction, 'category', duplicateId, { isArchived: 1 });
}

/** Moves the products of equally named categories to the one with the lowest id, and archives the others. */
export async function mergeDuplicateCategories(transaction: TransactionContext): Promise<Conflict[]> {
  const conflicts: Conflict[] = [];
  const lowestIdsByName = new Map<string, string>();
  for (const { id, name } of sortBy(await listCategories(transaction), ['id'])) {
    const lowestId = lowestIdsByName.get(foldSearchText(name));
    if (lowestId === undefined) {
      lowestIdsByName.set(foldSearchText(name), id);
    } else {
      await replaceCategory(transaction, id, lowestId);
      conflicts.push({ type: 'duplicateCategory', subjectId: lowestId, subjectName: name });
    }
  }
  return conflicts;
}
