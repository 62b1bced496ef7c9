import { chunk, compact, uniq } from 'es-toolkit/array';
import * as v from 'valibot';

import type { CurrencyCode } from '@/domain/currency';

import { mapRows, type MappedRow } from './mapRows';
import { reportProgress, type LongTaskOptions } from '../../longTask';
import type { Layout } from '../columns/Layout';
import { createSkippedRow, type SkippedRow } from '../SkippedRow';
import type { Table } from '../table/Table';
import { detectValueFormat } from '../values/detectValueFormat';
import {
  FIELD_PARSERS,
  type ImportRecord,
  type ParseOptions,
  type RecordField,
} from '../values/fieldParsers';
import type { FormatQuestion, ValueFormat } from '../values/ValueFormat';

const ROWS_PER_CHUNK = 1000;
const RECORD_FIELDS = Object.keys(FIELD_PARSERS) as RecordField[];

export interface ParseRequest {
  table: Table;
  layout: Layout;
  answers?: Partial<ValueFormat>;
}

interface ParsedRecords {
  records: ImportRecord[];
  skippedRows: SkippedRow[];
  /** Includes the answered ones. */
  questions: FormatQuestion[];
}

function parseRecord({ rowNumber, cells }: MappedRow, options: ParseOptions): ImportRecord | SkippedRow {
  const record: Record<string, unknown> = { rowNumber };
  for (const field of RECORD_FIELDS) {
    const cell = cells[field];
    if (cell === undefined) continue;
    const { parseCell, schema, reason } = FIELD_PARSERS[field];
    const result = v.safeParse(schema, parseCell(cell, options));
    if (!result.success)
      return { rowNumber, reason, text: compact(uniq([cells.name, String(cell)])).join(' · ') };
    record[field] = result.output;
  }
  const importRecord = record as ImportRecord;
  return importRecord.isArchived ? createSkippedRow(importRecord, 'archived') : importRecord;
}

/** Validates the rows one by one. It reads no shop data, so required fields are checked when planning. */
export async function parseRecords(
  { table, layout, answers = {} }: ParseRequest,
  currencyCode: CurrencyCode,
  taskOptions: LongTaskOptions = {},
): Promise<ParsedRecords> {
  const { rows, skippedRows } = mapRows(table, layout);
  const { format, questions } = detectValueFormat(rows, answers);
  const options = { ...format, currencyCode };
  const records: ImportRecord[] = [];
  const rowChunks = chunk(rows, ROWS_PER_CHUNK);
  for (const [chunkIndex, rowChunk] of rowChunks.entries()) {
    await reportProgress(taskOptions, chunkIndex / rowChunks.length);
    for (const row of rowChunk) {
      const result = parseRecord(row, options);
      if ('reason' in result) skippedRows.push(result);
      else records.push(result);
    }
  }
  return { records, skippedRows, questions };
}
