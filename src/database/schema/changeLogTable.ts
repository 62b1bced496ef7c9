import * as v from 'valibot';

import { integerColumn, nullableTextColumn, textColumn } from './columnSchemas';
import { MASTER_TABLES } from './masterTables';

/** An entry has either documentId, or entityTable, entityId and patch. */
export const CHANGE_LOG_ROW_SCHEMA = v.object({
  deviceId: textColumn,
  /** Contiguous per device, starting at 1. */
  sequenceNumber: integerColumn,
  logicalTime: integerColumn,
  documentId: nullableTextColumn,
  entityTable: v.nullable(v.picklist(MASTER_TABLES)),
  entityId: nullableTextColumn,
  /** A JSON object of the changed fields. An entity's first patch has every field but `id`. */
  patch: nullableTextColumn,
});

export type ChangeLogRow = v.InferOutput<typeof CHANGE_LOG_ROW_SCHEMA>;
