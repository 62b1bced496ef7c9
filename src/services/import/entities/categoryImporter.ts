import { uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { foldSearchText } from '@/domain/searchText';

import { appendCategories } from './appendCategories';
import { skipRows, skipUnnamedRows, type Importer } from './Importer';
import { listCategories } from '../../catalog/categories';
import { updateEntities } from '../../writePath/writeEntities';

function getCategoryKey({ name = '' }: { name?: string }): string {
  return foldSearchText(name);
}

/** Matches by name, which is unique regardless of case and accents. */
export const categoryImporter: Importer = {
  async planRows(context, records) {
    const categories = await listCategories(context);
    const categoriesByKey = new Map(categories.map((category) => [getCategoryKey(category), category]));
    const firstRecords = new Set(uniqBy(records, getCategoryKey));
    const rows = records.map((record) => ({
      record,
      match: categoriesByKey.get(getCategoryKey(record)) ?? null,
    }));
    return skipRows(skipUnnamedRows({ rows, skippedRows: [] }), ({ record }) =>
      firstRecords.has(record) ? null : 'duplicateName',
    );
  },

  async saveRows(transaction, rows) {
    const updates = rows.flatMap(({ record, match }) =>
      match ? { id: match.id, patch: pick(record, ['icon', 'tint']) } : [],
    );
    const newRecords = rows.flatMap(({ record, match }) => (match ? [] : record));
    await updateEntities(transaction, 'category', updates);
    await appendCategories(transaction, newRecords);
  },

  rowsPerChunk: 500,
};
