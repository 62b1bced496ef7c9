import { buffer } from 'node:stream/consumers';

import { encodeCsv, type CsvRowChunks } from '@/services/csv/encodeCsv';

/** Returns the whole file that encodeCsv streams. */
export function encodeCsvBytes(rowChunks: CsvRowChunks, decimalSeparator = '.') {
  return buffer(encodeCsv(rowChunks, decimalSeparator));
}
