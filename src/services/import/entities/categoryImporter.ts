import { uniqBy } from 'es-toolkit/array';

import { foldSearchText } from '@/domain/searchText';

import { skipRows, skipUnnamedRows, type Importer } from './Importer';
import { createCategory, listCategories } from '../../catalog/categories';
import { updateEntity } from '../../writePath/writeEntities';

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
    for (const { record, match } of rows) {
      const { name = '', icon, tint } = record;
      if (match) await updateEntity(transaction, 'category', match.id, { icon, tint });
      else await createCategory(transaction, { name, icon, tint });
    }
  },

  rowsPerChunk: 20,
};
