import { sortBy } from 'es-toolkit/array';

import type { ImportEntity } from './columns/columnAliases';
import { categoryImporter } from './entities/categoryImporter';
import { customerImporter } from './entities/customerImporter';
import type { Importer, PlannedRow, SaveOptions } from './entities/Importer';
import { productImporter } from './entities/productImporter';
import { parseRecords, type ParseRequest } from './rows/parseRecords';
import type { SkippedRow } from './SkippedRow';
import type { FormatQuestion } from './values/ValueFormat';
import { getBusiness } from '../business/getBusiness';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';

export const IMPORTERS: Record<ImportEntity, Importer> = {
  products: productImporter,
  customers: customerImporter,
  categories: categoryImporter,
};

export interface ImportRequest extends ParseRequest, SaveOptions {
  entity: ImportEntity;
}

export interface ImportSummary {
  createdCount: number;
  /** Includes the matched rows that change nothing. */
  updatedCount: number;
  /** In row order. */
  skippedRows: SkippedRow[];
}

export interface ImportPreview extends ImportSummary {
  rows: PlannedRow[];
  questions: FormatQuestion[];
}

/** Returns what importing request would do, without writing. */
export async function previewImport(
  context: ServiceContext,
  request: ImportRequest,
  taskOptions: LongTaskOptions = {},
): Promise<ImportPreview> {
  await requireOwnerRole(context);
  const { currencyCode } = await getBusiness(context);
  const { records, skippedRows, questions } = await parseRecords(request, currencyCode, taskOptions);
  const plan = await IMPORTERS[request.entity].planRows(context, records);
  const createdCount = plan.rows.filter((row) => row.match === null).length;
  return {
    rows: plan.rows,
    createdCount,
    updatedCount: plan.rows.length - createdCount,
    skippedRows: sortBy([...skippedRows, ...plan.skippedRows], ['rowNumber']),
    questions,
  };
}
