import * as v from 'valibot';

import type { MasterRows } from '@/database/schema/masterTables';
import { CATALOG_ICON_NAMES, TINTS } from '@/domain/appearance';
import { DomainError } from '@/domain/errors/DomainError';
import { nameSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import { foldSearchText } from '@/domain/searchText';

import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

export type Category = MasterRows['category'];

export const categoryInputSchema = v.object({
  name: nameSchema,
  icon: v.nullish(v.picklist(CATALOG_ICON_NAMES), null),
  tint: v.optional(v.picklist(TINTS), 'green'),
});

export function listCategories({ database }: ServiceContext): Promise<Category[]> {
  return database
    .selectFrom('category')
    .selectAll()
    .where('isArchived', '=', 0)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

export function createCategory(
  context: ServiceContext,
  input: v.InferInput<typeof categoryInputSchema>,
): Promise<Category> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(categoryInputSchema, input);
    await requireOwnerRole(transaction);
    const categories = await listCategories(transaction);
    if (categories.some(({ name }) => foldSearchText(name) === foldSearchText(fields.name))) {
      throw new DomainError('categoryNameInUse', { field: 'name' });
    }
    const sortOrder = (categories.at(-1)?.sortOrder ?? 0) + 1;
    const category: Category = { ...fields, id: transaction.generateId(), sortOrder, isArchived: 0 };
    await createEntities(transaction, 'category', [category]);
    return category;
  });
}
