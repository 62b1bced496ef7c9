import { normalizeValueText } from './normalizeValueText';
import type { Cell } from '../table/Table';

/** The ways in which exports protect leading zeros: `'0123` and `="0123"`. */
const TEXT_WRAPPER_PATTERN = /^'(\d+)$|^="(.*)"$/;

/** A spreadsheet that shows `8.69E+12` has already discarded the other digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

/** A barcode under a number format: `8410000000023.0` or `8,410,000,000,023`. */
const FORMATTED_NUMBER_PATTERN = /^(\d{8,}|\d{1,3}(?:[., ]\d{3}){2,})(?:[.,]00?)?$/;

const BARCODE_LIST_PATTERN = /^\d{8,}[,;|/\s]+\d{8,}/;

/** Parses a SKU or a phone number. */
export function parseCode(cell: Cell): string | null {
  if (typeof cell === 'number' && cell >= 1e15) return null;
  const text = normalizeValueText(cell).replace(TEXT_WRAPPER_PATTERN, '$1$2');
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? null : text;
}

export function parseBarcode(cell: Cell): string | null {
  const code = parseCode(cell);
  if (!code || BARCODE_LIST_PATTERN.test(code)) return null;
  return FORMATTED_NUMBER_PATTERN.exec(code)?.[1]?.replace(/\D/g, '') ?? code;
}
