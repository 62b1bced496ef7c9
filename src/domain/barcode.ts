import { normalizeDigits } from './decimalText';

export const LINEAR_BARCODE_FORMATS = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'itf14',
] as const;
export const MATRIX_BARCODE_FORMATS = ['qr', 'datamatrix', 'aztec', 'pdf417'] as const;
export type BarcodeFormat = (typeof LINEAR_BARCODE_FORMATS | typeof MATRIX_BARCODE_FORMATS)[number];

export interface BarcodeRead {
  format: BarcodeFormat;
  data: string;
}

const GTIN_LENGTH = 14;

/** Returns the GS1 check digit for payloadDigits, a GTIN without its last digit. */
export function calculateCheckDigit(payloadDigits: string): string {
  let weightedSum = 0;
  for (let index = 0; index < payloadDigits.length; index += 1) {
    const weight = (payloadDigits.length - index) % 2 === 1 ? 3 : 1;
    weightedSum += Number(payloadDigits[index]) * weight;
  }
  return String((10 - (weightedSum % 10)) % 10);
}

export function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(calculateCheckDigit(digits.slice(0, -1)));
}

/** Expands an eight-digit UPC-E code to UPC-A. Its seventh digit selects where zeros were suppressed. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the lookup key of code: the UPC-E, UPC-A, EAN-13 and GTIN-14 forms of one number share a key.
 * An 11-digit form is included because spreadsheets drop the leading zero of UPC-A.
 */
export function getBarcodeKey(code: string): string {
  const text = normalizeDigits(code.trim());
  if (/^[01]\d{7}$/.test(text) && hasValidCheckDigit(expandUpcE(text))) {
    return expandUpcE(text).padStart(GTIN_LENGTH, '0');
  }
  return /^(\d{8}|\d{11,14})$/.test(text) ? text.padStart(GTIN_LENGTH, '0') : text;
}

/** Returns the barcode in search text: one word of at least six characters that contains a digit. */
export function extractTypedBarcode(text: string): string | null {
  const code = normalizeDigits(text.trim());
  return /^(?=.*\d)\S{6,}$/.test(code) ? code : null;
}

/** Returns the field of a new product that a search without a match fills in. */
export function parseProductQuery(query: string): { barcode: string } | { initialName: string } {
  const barcode = extractTypedBarcode(query);
  return barcode === null ? { initialName: query.trim() } : { barcode };
}
