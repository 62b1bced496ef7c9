import { compact, uniq } from 'es-toolkit/array';

import { TINTS } from '@/domain/appearance';
import { foldSearchText } from '@/domain/searchText';

import { createCategory } from '../../catalog/categories';
import { createSupplier } from '../../suppliers/createSupplier';
import type { TransactionContext } from '../../writePath/runInTransaction';

type OptionalName = string | undefined;

/** Returns the id for each of names, ignoring case and accents, and creates the missing entities. */
async function resolveEntityIds(
  { database }: TransactionContext,
  table: 'category' | 'supplier',
  names: readonly OptionalName[],
  createEntity: (name: string, entityCount: number) => Promise<{ id: string }>,
): Promise<Map<OptionalName, string>> {
  const entities = await database
    .selectFrom(table)
    .select(['id', 'name'])
    .where('isArchived', '=', 0)
    .execute();
  const idsByFoldedName = new Map(entities.map(({ id, name }) => [foldSearchText(name), id]));
  const idsByName = new Map<OptionalName, string>();
  for (const name of compact(uniq(names))) {
    const foldedName = foldSearchText(name);
    const id = idsByFoldedName.get(foldedName) ?? (await createEntity(name, idsByFoldedName.size)).id;
    idsByFoldedName.set(foldedName, id);
    idsByName.set(name, id);
  }
  return idsByName;
}

export function resolveCategoryIds(transaction: TransactionContext, names: readonly OptionalName[]) {
  return resolveEntityIds(transaction, 'category', names, (name, categoryCount) =>
    createCategory(transaction, { name, tint: TINTS[categoryCount % TINTS.length] }),
  );
}

export function resolveSupplierIds(transaction: TransactionContext, names: readonly OptionalName[]) {
  return resolveEntityIds(transaction, 'supplier', names, (name) => createSupplier(transaction, { name }));
}
