import type { AppDependencies } from '@/platform/AppDependencies';

import { encodeCsv, type CsvRowChunks } from './encodeCsv';

interface CsvFile {
  fileName: string;
  decimalSeparator: string;
  rowChunks: CsvRowChunks;
}

/** Streams rowChunks to a cache file and opens the share sheet with it. */
export async function shareCsvFile(
  { fileSystem, sharing }: Pick<AppDependencies, 'fileSystem' | 'sharing'>,
  { fileName, decimalSeparator, rowChunks }: CsvFile,
): Promise<void> {
  const uri = await fileSystem.writeCacheFile(fileName, encodeCsv(rowChunks, decimalSeparator));
  await sharing.shareFile(uri, 'text/csv');
}
