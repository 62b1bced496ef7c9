import { sql } from 'kysely';
import * as v from 'valibot';

import type { Database } from '@/database/Database';
import type { MasterRows } from '@/database/schema/masterTables';
import { CATALOG_ICON_NAMES, TINTS } from '@/domain/appearance';
import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, nameSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import { foldSearchText } from '@/domain/searchText';

import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities, updateEntity } from '../writePath/writeEntities';

export type Category = MasterRows['category'];
export type CountedCategory = Category & { productCount: number };

export const categoryInputSchema = v.object({
  name: nameSchema,
  icon: v.nullish(v.picklist(CATALOG_ICON_NAMES), null),
  tint: v.optional(v.picklist(TINTS), 'green'),
});

const categoryUpdateSchema = v.object({ ...categoryInputSchema.entries, categoryId: idSchema });

const PRODUCT_COUNT = sql<number>`(
  select count(*) from product where categoryId = category.id and product.isArchived = 0
)`.as('productCount');

function selectCategories(database: Database) {
  return database
    .selectFrom('category')
    .selectAll()
    .where('isArchived', '=', 0)
    .orderBy('sortOrder')
    .orderBy('id');
}

function requireUnusedName(otherCategories: readonly Category[], name: string): void {
  if (otherCategories.some((category) => foldSearchText(category.name) === foldSearchText(name))) {
    throw new DomainError('categoryNameInUse', { field: 'name' });
  }
}

export function listCategories({ database }: ServiceContext): Promise<Category[]> {
  return selectCategories(database).execute();
}

export function listCategoriesWithProductCount({ database }: ServiceContext): Promise<CountedCategory[]> {
  return selectCategories(database).select(PRODUCT_COUNT).execute();
}

export function createCategory(
  context: ServiceContext,
  input: v.InferInput<typeof categoryInputSchema>,
): Promise<Category> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(categoryInputSchema, input);
    await requireOwnerRole(transaction);
    const categories = await listCategories(transaction);
    requireUnusedName(categories, fields.name);
    const sortOrder = (categories.at(-1)?.sortOrder ?? 0) + 1;
    const category: Category = { ...fields, id: transaction.generateId(), sortOrder, isArchived: 0 };
    await createEntities(transaction, 'category', [category]);
    return category;
  });
}

export function updateCategory(
  context: ServiceContext,
  input: v.InferOutput<typeof categoryUpdateSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { categoryId, ...fields } = parseInput(categoryUpdateSchema, input);
    await requireOwnerRole(transaction);
    const categories = await listCategories(transaction);
    requireUnusedName(
      categories.filter((category) => category.id !== categoryId),
      fields.name,
    );
    await updateEntity(transaction, 'category', categoryId, fields);
  });
}

/** Refuses a category that has active products. */
export function archiveCategory(context: ServiceContext, input: { categoryId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { categoryId } = parseInput(v.object({ categoryId: idSchema }), input);
    await requireOwnerRole(transaction);
    const category = await selectCategories(transaction.database)
      .select(PRODUCT_COUNT)
      .where('id', '=', categoryId)
      .executeTakeFirst();
    if (category && category.productCount > 0) throw new DomainError('categoryNotEmpty');
    await updateEntity(transaction, 'category', categoryId, { isArchived: 1 });
  });
}
