import { bytesToHex } from '@noble/hashes/utils.js';
import { mapValues } from 'es-toolkit/object';
import JSZip from 'jszip';
import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { CHANGE_LOG_ROW_SCHEMA, type ChangeLogRow } from '@/database/schema/changeLogTable';
import { MASTER_ROW_SCHEMAS } from '@/database/schema/masterTables';
import { DomainError } from '@/domain/errors/DomainError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import {
  CHANGE_SET_MANIFEST_NAME,
  columnsSchema,
  decodeColumns,
  manifestSchema,
  parseChangeSetValue,
  type ChangeSetManifest,
  type ChangeSetPage,
  type Columns,
} from './changeSetFormat';
import { MAXIMUM_TIMESTAMP } from '../backup/archive/archiveLimits';
import { createRejectionHandler } from '../backup/archive/createRejectionHandler';
import { inflateEntry } from '../backup/archive/inflateEntry';

export interface ChangeSet {
  manifest: ChangeSetManifest;
  readEntries: (page: ChangeSetPage) => Promise<ChangeLogRow[]>;
  /** Returns the columns of each document table. */
  readDocuments: (page: ChangeSetPage) => Promise<Record<string, Columns>>;
}

const MAXIMUM_FILE_BYTE_COUNT = 64_000_000;

const jsonSchema = v.pipe(v.string(), v.parseJson());

const PATCH_SCHEMAS = mapValues(MASTER_ROW_SCHEMAS, ({ entries }) =>
  v.pipe(jsonSchema, v.partial(v.strictObject<v.ObjectEntries>(entries))),
);

function isWellFormed({ logicalTime, documentId, entityTable, entityId, patch }: ChangeLogRow): boolean {
  if (logicalTime < 0 || logicalTime > MAXIMUM_TIMESTAMP) return false;
  if (documentId !== null) return entityTable === null && entityId === null && patch === null;
  return entityTable !== null && entityId !== null && v.is(PATCH_SCHEMAS[entityTable], patch);
}

function requirePageEntries(page: ChangeSetPage, entries: ChangeLogRow[]): void {
  const isComplete = entries.length === page.lastSequenceNumber - page.firstSequenceNumber + 1;
  const isValid = entries.every(
    (entry, index) =>
      entry.deviceId === page.deviceId &&
      entry.sequenceNumber === page.firstSequenceNumber + index &&
      isWellFormed(entry),
  );
  if (!isComplete || !isValid) throw new DomainError('changeSetDamaged', page);
}

async function inflateFile(zip: JSZip, fileName: string) {
  const file = zip.file(fileName);
  if (!file) throw new DomainError('changeSetDamaged', { fileName });
  return inflateEntry(file, MAXIMUM_FILE_BYTE_COUNT, {}).catch((error: unknown) => {
    throw new DomainError('changeSetDamaged', { fileName, cause: String(error) });
  });
}

function parseJson(content: Uint8Array): unknown {
  return parseChangeSetValue(jsonSchema, new TextDecoder().decode(content));
}

async function readManifest(zip: JSZip): Promise<ChangeSetManifest> {
  if (!zip.file(CHANGE_SET_MANIFEST_NAME)) throw new DomainError('changeSetUnrecognized');
  const json = parseJson(await inflateFile(zip, CHANGE_SET_MANIFEST_NAME));
  const { schemaVersion } = parseChangeSetValue(v.pick(manifestSchema, ['schemaVersion']), json);
  if (schemaVersion > SCHEMA_VERSION) throw new DomainError('changeSetTooNew', { schemaVersion });
  if (schemaVersion < SCHEMA_VERSION) throw new DomainError('changeSetTooOld', { schemaVersion });
  return parseChangeSetValue(manifestSchema, json);
}

/** Validates the manifest in bytes. Each page is inflated and validated only when it is read. */
export async function openChangeSet(crypto: CryptoProvider, bytes: Uint8Array): Promise<ChangeSet> {
  const zip = await JSZip.loadAsync(bytes).catch(createRejectionHandler('changeSetUnrecognized'));

  async function readJsonFile(sha256: string): Promise<unknown> {
    const content = await inflateFile(zip, `${sha256}.json`);
    if (bytesToHex(await crypto.computeSha256(content)) !== sha256)
      throw new DomainError('changeSetDamaged', { sha256 });
    return parseJson(content);
  }

  return {
    manifest: await readManifest(zip),
    async readEntries(page) {
      const columns = parseChangeSetValue(columnsSchema, await readJsonFile(page.entriesSha256));
      const entries = decodeColumns(CHANGE_LOG_ROW_SCHEMA, columns);
      requirePageEntries(page, entries);
      return entries;
    },
    async readDocuments(page) {
      return parseChangeSetValue(
        v.record(v.string(), columnsSchema),
        await readJsonFile(page.documentsSha256),
      );
    },
  };
}
