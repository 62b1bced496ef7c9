import { omit } from 'es-toolkit/object';

import type { ServiceContext } from '../../ServiceContext';
import type { TransactionContext } from '../../writePath/runInTransaction';
import { createSkippedRow, type SkippedRow, type SkipReason } from '../SkippedRow';
import type { ImportRecord } from '../values/fieldParsers';

export interface StoredEntity {
  id: string;
  name: string;
  sku?: string;
  phone?: string;
}

export interface PlannedRow {
  record: ImportRecord;
  /** The stored entity that record updates; null creates one. */
  match: StoredEntity | null;
}

export interface ImportPlan {
  rows: PlannedRow[];
  skippedRows: SkippedRow[];
}

export interface SaveOptions {
  /** Whether quantities and expiry dates also apply to existing products. */
  updatesQuantities?: boolean;
}

/** The part of an import that differs between products, customers and categories. */
export interface Importer {
  /** Decides what happens to each record, without writing. */
  planRows: (context: ServiceContext, records: ImportRecord[]) => Promise<ImportPlan>;
  saveRows: (transaction: TransactionContext, rows: PlannedRow[], options: SaveOptions) => Promise<void>;
  /** The number of rows saved between two progress reports. */
  rowsPerChunk: number;
}

/** Returns the values that saving row applies. An expiry date needs a quantity in stock. */
export function getAppliedRecord(
  { record, match }: PlannedRow,
  { updatesQuantities }: SaveOptions,
): ImportRecord {
  // tracksStock is included because turning it off sets the quantity to zero.
  if (match && !updatesQuantities) return omit(record, ['quantity', 'expiryDate', 'batches', 'tracksStock']);
  return (record.quantity ?? 0) > 0 ? record : omit(record, ['expiryDate', 'batches']);
}

/** Moves the rows for which findReason returns a reason to skippedRows. It visits rows in file order. */
export function skipRows(plan: ImportPlan, findReason: (row: PlannedRow) => SkipReason | null): ImportPlan {
  const rows: PlannedRow[] = [];
  const skippedRows = [...plan.skippedRows];
  for (const row of plan.rows) {
    const reason = findReason(row);
    if (reason === null) rows.push(row);
    else skippedRows.push(createSkippedRow(row.record, reason));
  }
  return { rows, skippedRows };
}

export function skipUnnamedRows(plan: ImportPlan): ImportPlan {
  return skipRows(plan, ({ record, match }) =>
    match === null && record.name === undefined ? 'nameMissing' : null,
  );
}
