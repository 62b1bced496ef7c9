import { hasValidCheckDigit } from '@/domain/barcode';

import { normalizeValueText } from './normalizeValueText';
import type { Cell } from '../table/Table';

/** The ways in which exports protect leading zeros: `'0123` and `="0123"`. */
const TEXT_WRAPPER_PATTERN = /^'(\d+)$|^="(.*)"$/;

/** A spreadsheet that shows `8.69E+12` has already discarded the other digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

/** A code under a number format: `10001.0` or `10,001`. */
const FORMATTED_CODE_PATTERN = /^(\d{4,}|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/;

/** A SKU or a phone number may contain periods and spaces, but a barcode of digits does not. */
const FORMATTED_BARCODE_PATTERN = /^(\d{1,3}(?:[. ]\d{3}){2,})(?:[.,]00?)?$/;

const BARCODE_LIST_PATTERN = /^\d{8,}[,;|/\s]+\d{8,}/;

function removeNumberFormat(text: string, pattern: RegExp): string {
  return pattern.exec(text)?.[1]?.replace(/\D/g, '') ?? text;
}

/** Parses a SKU or a phone number. */
export function parseCode(cell: Cell): string | null {
  if (typeof cell === 'number' && cell >= 1e15) return null;
  const text = normalizeValueText(cell).replace(TEXT_WRAPPER_PATTERN, '$1$2');
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? null : removeNumberFormat(text, FORMATTED_CODE_PATTERN);
}

/** Returns the barcode in text such as `6.281000000038E+12`, provided that no digit was lost. */
function expandScientificNotation(text: string): string | null {
  const [, mantissa = '', powerOfTen] = /^(\d[.,]\d+)e\+?(\d+)$/i.exec(text) ?? [];
  const digits = mantissa.replace(/\D/, '');
  return digits.length === Number(powerOfTen) + 1 && hasValidCheckDigit(digits) ? digits : null;
}

export function parseBarcode(cell: Cell): string | null {
  const code = parseCode(cell) ?? expandScientificNotation(String(cell));
  if (!code || BARCODE_LIST_PATTERN.test(code)) return null;
  return removeNumberFormat(code, FORMATTED_BARCODE_PATTERN);
}
