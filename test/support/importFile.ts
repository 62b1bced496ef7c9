import type { CurrencyCode } from '@/domain/currency';
import type { ImportEntity } from '@/services/import/columns/columnAliases';
import { detectLayout } from '@/services/import/columns/detectLayout';
import { importTable } from '@/services/import/importTable';
import type { ImportRequest } from '@/services/import/previewImport';
import { parseRecords } from '@/services/import/rows/parseRecords';
import { readImportFile, type TextEncoding } from '@/services/import/table/readImportFile';
import type { ServiceContext } from '@/services/ServiceContext';

type FileContent = string | Uint8Array;

export function readFileContent(content: FileContent, encoding?: TextEncoding) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readImportFile(
    { readFile: async () => bytes },
    { uri: '', name: '', byteCount: bytes.length },
    encoding,
  );
}

export async function createImportRequest(content: FileContent, entity: ImportEntity = 'products') {
  const { table } = await readFileContent(content);
  return { entity, table, layout: detectLayout(entity, table) };
}

/** Parses a product file without a database. */
export async function parseFile(
  content: FileContent,
  { currencyCode = 'EUR', answers }: { currencyCode?: CurrencyCode; answers?: ImportRequest['answers'] } = {},
) {
  return parseRecords({ ...(await createImportRequest(content)), answers }, currencyCode);
}

export async function importFile(
  context: ServiceContext,
  content: FileContent,
  options: Partial<ImportRequest> = {},
) {
  return importTable(context, { ...(await createImportRequest(content, options.entity)), ...options });
}
