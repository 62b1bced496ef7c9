import { chunk } from 'es-toolkit/array';

import { reportProgress, type LongTaskOptions } from '../../longTask';
import { listTableRows } from '../listTableRows';
import type { ReportRow, ReportTable } from '../Report';

/** The number of rows that an export formats between two yields of the JavaScript thread. */
export const EXPORT_CHUNK_SIZE = 400;

/** Yields every row of table in chunks, reporting progress and honoring cancellation between them. */
export async function* readTableRows(
  table: ReportTable,
  options: LongTaskOptions,
): AsyncGenerator<ReportRow[]> {
  const rowChunks = chunk(listTableRows(table), EXPORT_CHUNK_SIZE);
  for (const [chunkIndex, rows] of rowChunks.entries()) {
    await reportProgress(options, chunkIndex / rowChunks.length);
    yield rows;
  }
  if (table.streamRows) yield* table.streamRows(options);
}
