import { compact, uniq, uniqBy } from 'es-toolkit/array';

import type { MasterRows } from '@/database/schema/masterTables';
import { foldSearchText } from '@/domain/searchText';

import { appendCategories } from './appendCategories';
import type { TransactionContext } from '../../writePath/runInTransaction';
import { createEntities } from '../../writePath/writeEntities';

async function createSuppliers(transaction: TransactionContext, records: readonly { name: string }[]) {
  const suppliers = records.map(({ name }): MasterRows['supplier'] => ({
    id: transaction.generateId(),
    name,
    phone: '',
    note: '',
    isArchived: 0,
  }));
  await createEntities(transaction, 'supplier', suppliers);
  return suppliers;
}

const ENTITY_CREATORS = { category: appendCategories, supplier: createSuppliers };

/** Returns the id for each of optionalNames, ignoring case and accents, and creates the missing entities. */
export async function resolveEntityIds(
  transaction: TransactionContext,
  table: keyof typeof ENTITY_CREATORS,
  optionalNames: readonly (string | undefined)[],
): Promise<Map<string | undefined, string | undefined>> {
  const names = compact(uniq(optionalNames));
  if (names.length === 0) return new Map();
  const storedEntities = await transaction.database
    .selectFrom(table)
    .select(['id', 'name'])
    .where('isArchived', '=', 0)
    .execute();
  const idsByFoldedName = new Map(storedEntities.map(({ id, name }) => [foldSearchText(name), id]));

  const missingNames = uniqBy(names, foldSearchText).filter(
    (name) => !idsByFoldedName.has(foldSearchText(name)),
  );
  const createdEntities = await ENTITY_CREATORS[table](
    transaction,
    missingNames.map((name) => ({ name })),
  );
  for (const { id, name } of createdEntities) idsByFoldedName.set(foldSearchText(name), id);
  return new Map(names.map((name) => [name, idsByFoldedName.get(foldSearchText(name))]));
}
