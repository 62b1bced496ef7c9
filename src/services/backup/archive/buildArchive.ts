import { bytesToHex } from '@noble/hashes/utils.js';
import { sum } from 'es-toolkit/math';
import JSZip from 'jszip';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { getColumnNames } from '@/database/writeRows';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { ARCHIVE_TABLES } from './archiveTables';
import { countRecords } from './countRecords';
import { ARCHIVE_FORMAT, MANIFEST_FILE_NAME, type TableFile, type TableManifest } from './manifest';
import { readTableFiles } from './readTableFiles';
import { assignRowNumbers } from './rowNumbers';
import { divideProgress } from '../../divideProgress';
import type { LongTaskOptions } from '../../longTask';
import type { TransactionContext } from '../../writePath/runInTransaction';
import { addCompressedFile, ZIP_OPTIONS } from '../../zip/addCompressedFile';
import { iterateZipStream } from '../../zip/iterateZipStream';

const OUTPUT_CHUNK_BYTE_COUNT = 1_000_000;

/** Yields the bytes of an archive of everything that transaction sees. */
export async function* buildArchive(
  { database, clock }: TransactionContext,
  { crypto, staffDeviceId }: { crypto: CryptoProvider; staffDeviceId: string | null },
  options: LongTaskOptions,
): AsyncGenerator<Uint8Array> {
  const createdAt = clock.getTime();
  const recordCounts = await countRecords(database);
  const startStep = divideProgress(options, sum(Object.values(recordCounts)));
  const archive = new JSZip();
  const tables: Record<string, TableManifest> = {};

  for (const table of ARCHIVE_TABLES) {
    const files: TableFile[] = [];
    for await (const { content, rowCount } of readTableFiles(database, table, startStep(0))) {
      const name = files.length === 0 ? `${table}.json` : `${table}.${files.length + 1}.json`;
      files.push({
        name,
        byteCount: content.length,
        sha256: bytesToHex(await crypto.computeSha256(content)),
      });
      await addCompressedFile(archive, name, content, startStep(rowCount));
    }
    tables[table] = { recordCount: recordCounts[table], columns: getColumnNames(table), files };
    await assignRowNumbers(database, table);
  }

  const manifest = {
    format: ARCHIVE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    staffDeviceId,
    tables,
  };
  archive.file(MANIFEST_FILE_NAME, new TextEncoder().encode(JSON.stringify(manifest)));
  const stream = archive.generateInternalStream(ZIP_OPTIONS);
  for await (const { bytes } of iterateZipStream(stream, OUTPUT_CHUNK_BYTE_COUNT)) {
    if (bytes.length > 0) yield bytes;
  }
}
