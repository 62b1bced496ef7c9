import { maxBy } from 'es-toolkit/array';
import JSZip from 'jszip';
import readXlsxFile from 'read-excel-file/universal';

import { getCalendarDate } from '@/domain/calendarDate';
import { DomainError } from '@/domain/errors/DomainError';

import { createFileSizeError, MAXIMUM_INFLATED_BYTE_COUNT } from './importLimits';
import type { ImportSource } from './readImportFile';
import type { Cell } from './Table';
import { removeTextMarker } from '../../csv/textMarker';
import { countKnownColumns } from '../columns/detectLayout';

/** read-excel-file inflates a large entry in a Worker, which Hermes lacks, but reads a stored entry directly. */
async function repackUncompressed(bytes: Uint8Array): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes);
  const stream = archive.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
    streamFiles: true,
  });
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= MAXIMUM_INFLATED_BYTE_COUNT) return;
      stream.pause();
      reject(createFileSizeError());
    });
    stream.accumulate().then(resolve, reject);
  });
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return getCalendarDate(value.getTime(), 0);
  return removeTextMarker(String(value ?? '').trim());
}

async function readSheets(bytes: Uint8Array): Promise<Required<ImportSource>[]> {
  try {
    const sheets = await readXlsxFile(await repackUncompressed(bytes));
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({ sheetName: sheet, table: data.map((row) => row.map(convertCell)) }));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('importFileUnsupported', { message: String(error) });
  }
}

/** Returns the first sheet with the most known column names. */
export async function parseXlsx(bytes: Uint8Array): Promise<ImportSource> {
  const sheets = await readSheets(bytes);
  const { table = [], sheetName } = maxBy(sheets, (sheet) => countKnownColumns(sheet.table)) ?? {};
  return sheets.length > 1 ? { table, sheetName } : { table };
}
