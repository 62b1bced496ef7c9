import { normalizeDigits } from '@/domain/decimalText';

const PERCENTAGE_PATTERN = /(\d{1,3}(?:\.\d+)?) ?[%٪]|[%٪] ?(\d{1,3}(?:\.\d+)?)/;

/** Returns the percentage in a column name such as `Tax - "VAT" (10%)`, or null. */
export function parseHeaderRate(columnName: string): number | null {
  const match = PERCENTAGE_PATTERN.exec(normalizeDigits(columnName).replace(/[,٫]/g, '.'));
  return match && Number(match[1] ?? match[2]);
}
