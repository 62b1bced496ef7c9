import { sumBy } from 'es-toolkit/math';
import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { DomainError } from '@/domain/errors/DomainError';

import {
  BYTES_PER_MEGABYTE,
  MAXIMUM_INFLATED_MEGABYTES,
  MAXIMUM_ENTRY_BYTE_COUNT,
  MAXIMUM_TIMESTAMP,
} from './archiveLimits';
import { ARCHIVE_TABLES } from './archiveTables';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const ARCHIVE_FORMAT = 'inventory-cash-register-backup';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const tableFileSchema = v.object({ name: v.string(), byteCount: countSchema, sha256: v.string() });

const tableManifestSchema = v.object({
  recordCount: countSchema,
  columns: v.array(v.string()),
  files: v.array(tableFileSchema),
});

/** The fields that every version of the format has. */
const headerSchema = v.looseObject({ format: v.literal(ARCHIVE_FORMAT), schemaVersion: countSchema });

const manifestSchema = v.object({
  ...headerSchema.entries,
  createdAt: v.pipe(countSchema, v.maxValue(MAXIMUM_TIMESTAMP)),
  /** The invited phone that a staff copy is for; null in an owner's backup. */
  staffDeviceId: v.nullable(v.string()),
  tables: v.object(v.entriesFromList(ARCHIVE_TABLES, tableManifestSchema)),
});

export type TableFile = v.InferOutput<typeof tableFileSchema>;
export type TableManifest = v.InferOutput<typeof tableManifestSchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;

export function createInflationError(): DomainError {
  return new DomainError('backupInflatesTooFar', { limitMegabytes: MAXIMUM_INFLATED_MEGABYTES });
}

function requireSizesWithinLimits({ tables }: Manifest) {
  const files = Object.values(tables).flatMap((table) => table.files);
  const isTotalTooLarge =
    sumBy(files, (file) => file.byteCount) > MAXIMUM_INFLATED_MEGABYTES * BYTES_PER_MEGABYTE;
  if (isTotalTooLarge || files.some((file) => file.byteCount > MAXIMUM_ENTRY_BYTE_COUNT)) {
    throw createInflationError();
  }
}

export function parseManifest(text: string): Manifest {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) throw new DomainError('backupDamaged', { fileName: MANIFEST_FILE_NAME });
  if (!v.is(headerSchema, json.output)) throw new DomainError('backupUnrecognized');

  const { schemaVersion } = json.output;
  if (schemaVersion > SCHEMA_VERSION) throw new DomainError('backupTooNew', { schemaVersion });

  const manifest = v.safeParse(manifestSchema, json.output);
  if (!manifest.success) throw new DomainError('backupDamaged', { fileName: MANIFEST_FILE_NAME });
  requireSizesWithinLimits(manifest.output);
  return manifest.output;
}
