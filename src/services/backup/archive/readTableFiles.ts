import type { Database } from '@/database/Database';

import { TABLE_FILE_SPLIT_BYTE_COUNT } from './archiveLimits';
import type { ArchiveTable } from './archiveTables';
import { readRowBatches } from './readRowBatches';
import { joinRowBatches } from './tableFileContent';
import { reportProgress, type LongTaskOptions } from '../../longTask';

/** Yields the content of each file of table. An empty table has one file. */
export async function* readTableFiles(
  database: Database,
  table: ArchiveTable,
  options: LongTaskOptions,
): AsyncGenerator<{ content: Uint8Array<ArrayBuffer>; rowCount: number }> {
  const batches: Uint8Array[] = [];
  let byteCount = 0;
  let rowCount = 0;
  for await (const batch of readRowBatches(database, table)) {
    if (byteCount >= TABLE_FILE_SPLIT_BYTE_COUNT) {
      yield { content: joinRowBatches(batches.splice(0)), rowCount };
      byteCount = 0;
      rowCount = 0;
    }
    const bytes = new TextEncoder().encode(batch.text);
    batches.push(bytes);
    byteCount += bytes.length;
    rowCount += batch.rowCount;
    await reportProgress(options, 0);
  }
  yield { content: joinRowBatches(batches.splice(0)), rowCount };
}
