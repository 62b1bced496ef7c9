import { TINTS } from '@/domain/appearance';

import { listCategories, type Category } from '../../catalog/categories';
import type { TransactionContext } from '../../writePath/runInTransaction';
import { createEntities } from '../../writePath/writeEntities';
import type { ImportRecord } from '../values/fieldParsers';

/** Creates categories after the existing ones, in alternating tints. The caller ensures that the names are unused. */
export async function appendCategories(
  transaction: TransactionContext,
  records: readonly Pick<ImportRecord, 'name' | 'icon' | 'tint'>[],
): Promise<Category[]> {
  const lastSortOrder = (await listCategories(transaction)).at(-1)?.sortOrder ?? 0;
  const categories = records.map(({ name = '', icon = null, tint }, index): Category => ({
    id: transaction.generateId(),
    name,
    icon,
    tint: tint ?? TINTS[(lastSortOrder + index) % TINTS.length] ?? TINTS[0],
    sortOrder: lastSortOrder + index + 1,
    isArchived: 0,
  }));
  await createEntities(transaction, 'category', categories);
  return categories;
}
