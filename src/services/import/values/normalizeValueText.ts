import { normalizeDigits } from '@/domain/decimalText';

import type { Cell } from '../table/Table';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Direction marks and zero-width characters, which Arabic spreadsheets put around numbers and dates. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Returns the text of a number, date or code cell with ASCII digits and spaces. */
export function normalizeValueText(cell: Cell): string {
  const text = String(cell);
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text;
  return normalizeDigits(text.normalize('NFKC'))
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replaceAll('،', ',')
    .trim();
}
