import type { Kysely } from 'kysely';

import type { ChangeLogRow } from './schema/changeLogTable';
import type { DerivedRows } from './schema/DerivedRows';
import type { DocumentRows } from './schema/documentTables';
import type { DraftRows } from './schema/DraftRows';
import type { MasterRows } from './schema/masterTables';

/** Master tables also have the lookup columns that upsertMasterRows computes. */
export interface Tables extends MasterRows, DocumentRows, DerivedRows, DraftRows {
  product: MasterRows['product'] & { searchText: string };
  customer: MasterRows['customer'] & { searchText: string };
  supplier: MasterRows['supplier'] & { searchText: string };
  barcode: MasterRows['barcode'] & { lookupKey: string };
  changeLog: ChangeLogRow;
  /** Device-local JSON values. Never in a backup or a change set. */
  localValue: { key: string; value: string };
}

export type Database = Kysely<Tables>;
