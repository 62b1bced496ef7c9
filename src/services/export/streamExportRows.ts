import type { Localization } from '@/i18n/createLocalization';

import { categoryExport } from './categoryExport';
import { createCellFormatters } from './createCellFormatters';
import type { CsvExport } from './CsvExport';
import { customerExport } from './customerExport';
import { customerTransactionExport } from './customerTransactionExport';
import { productExport } from './productExport';
import { saleExport } from './saleExport';
import { shiftExport } from './shiftExport';
import { stockMovementExport } from './stockMovementExport';
import type { CsvRow } from '../csv/encodeCsv';
import { reportProgress, type LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';

function createRowStreamer<Row>({ listPage, listColumns, createProgressEstimator }: CsvExport<Row>) {
  return async function* streamRows(
    context: ServiceContext,
    localization: Localization,
    taskOptions: LongTaskOptions,
  ) {
    const columns = listColumns(createCellFormatters(localization));
    const cellGetters = columns.map(([, getCell]) => getCell);
    yield [columns.map(([title]) => title)];

    const estimateProgress = await createProgressEstimator(context);
    let exportedRowCount = 0;
    let lastRow: Row | undefined;
    for (;;) {
      const rows = await listPage(context, lastRow);
      lastRow = rows.at(-1);
      if (lastRow === undefined) return;
      yield rows.map((row) => cellGetters.map((getCell) => getCell(row)));
      exportedRowCount += rows.length;
      await reportProgress(taskOptions, estimateProgress(exportedRowCount, lastRow));
    }
  };
}

const ROW_STREAMERS = {
  products: createRowStreamer(productExport),
  categories: createRowStreamer(categoryExport),
  customers: createRowStreamer(customerExport),
  customerTransactions: createRowStreamer(customerTransactionExport),
  sales: createRowStreamer(saleExport),
  stockMovements: createRowStreamer(stockMovementExport),
  shifts: createRowStreamer(shiftExport),
};

export type ExportEntity = keyof typeof ROW_STREAMERS;
export const EXPORT_ENTITIES = Object.keys(ROW_STREAMERS) as ExportEntity[];

/** Yields the header, then one chunk per page, so that only one page is in memory. */
export async function* streamExportRows(
  context: ServiceContext,
  { entity, localization }: { entity: ExportEntity; localization: Localization },
  taskOptions: LongTaskOptions = {},
): AsyncGenerator<CsvRow[]> {
  await requireOwnerRole(context);
  yield* ROW_STREAMERS[entity](context, localization, taskOptions);
}
