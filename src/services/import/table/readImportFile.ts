import { DomainError } from '@/domain/errors/DomainError';
import type { PickedFile } from '@/platform/DocumentPicker';
import type { FileSystem } from '@/platform/FileSystem';

import { createFileSizeError, MAXIMUM_FILE_BYTE_COUNT, requireRowCountsWithinLimits } from './importLimits';
import { parseCsv } from './parseCsv';
import { parseXlsx } from './parseXlsx';
import { hasContent, type Table } from './Table';

export const TEXT_ENCODINGS = ['utf-8', 'windows-1254', 'windows-1252', 'windows-1256', 'utf-16le'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an .xls file and a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export interface ImportSource {
  table: Table;
  /** Set when the table is one of several sheets with content. */
  sheetName?: string;
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError('importEncodingInvalid', { encoding: encoding.toUpperCase() });
  }
}

/** Reads a CSV or xlsx file. encoding applies only to CSV. */
export async function readImportFile(
  fileSystem: Pick<FileSystem, 'readFile'>,
  file: PickedFile,
  encoding: TextEncoding = 'utf-8',
): Promise<ImportSource> {
  if (file.byteCount > MAXIMUM_FILE_BYTE_COUNT) throw createFileSizeError();
  const bytes = await fileSystem.readFile(file.uri);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new DomainError('importFileUnsupported');

  const source = hasSignature(bytes, ZIP_SIGNATURE)
    ? await parseXlsx(bytes)
    : { table: parseCsv(decodeText(bytes, encoding)) };
  const nonBlankRowCount = source.table.filter(hasContent).length;
  if (nonBlankRowCount === 0) throw new DomainError('importFileEmpty');
  requireRowCountsWithinLimits(nonBlankRowCount, source.table.length);
  return source;
}
