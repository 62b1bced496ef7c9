import type { CsvExport } from './CsvExport';
import { createRowCountEstimator } from './progressEstimators';
import { listCategories, type Category } from '../catalog/categories';

export const categoryExport: CsvExport<Category> = {
  listPage: async (context, lastRow) => (lastRow ? [] : listCategories(context)),
  createProgressEstimator: (context) => createRowCountEstimator(context, 'category'),
  listColumns: ({ t }) => [
    [t('importExport.fields.name'), (row) => row.name],
    [t('importExport.fields.icon'), (row) => row.icon],
    [t('importExport.fields.tint'), (row) => row.tint],
  ],
};
