import { mapValues } from 'es-toolkit/object';
import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { idSchema } from '@/domain/inputSchemas';

import { sequenceNumberSchema } from './versionVector';

export const CHANGE_SET_MANIFEST_NAME = 'changeSet.json';

/** Both phones hold one page's rows in memory at a time. */
export const ENTRIES_PER_PAGE = 500;

/** A run of one device's entries, with the rows of their documents. Both bounds are inclusive. */
const pageSchema = v.object({
  deviceId: idSchema,
  firstSequenceNumber: sequenceNumberSchema,
  lastSequenceNumber: sequenceNumberSchema,
  entriesSha256: v.string(),
  documentsSha256: v.string(),
});

export const manifestSchema = v.object({
  schemaVersion: v.number(),
  businessId: idSchema,
  senderDeviceId: idSchema,
  /** The sender's latest entry from each device: its version vector. */
  heads: v.array(
    v.object({ deviceId: idSchema, sequenceNumber: sequenceNumberSchema, logicalTime: v.number() }),
  ),
  pages: v.array(pageSchema),
});

export type ChangeSetManifest = v.InferOutput<typeof manifestSchema>;
export type ChangeSetPage = v.InferOutput<typeof pageSchema>;

/** A table as one array per column, which puts similar values together for compression. */
export const columnsSchema = v.record(v.string(), v.array(v.unknown()));
export type Columns = v.InferOutput<typeof columnsSchema>;

export function parseChangeSetValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new DomainError('changeSetDamaged', { cause: v.summarize(result.issues) });
  return result.output;
}

export function encodeColumns(rows: readonly Record<string, unknown>[]): Columns {
  const columnNames = Object.keys(rows[0] ?? {});
  return Object.fromEntries(columnNames.map((name) => [name, rows.map((row) => row[name])]));
}

export function decodeColumns<Schema extends v.GenericSchema>(
  rowSchema: Schema,
  columns: Columns,
): v.InferOutput<Schema>[] {
  const [firstColumn = []] = Object.values(columns);
  return firstColumn.map((_, index) =>
    parseChangeSetValue(
      rowSchema,
      mapValues(columns, (values) => values[index]),
    ),
  );
}
