/**
 * Text that a spreadsheet would run as a formula, or convert: `007` to 7, a barcode to `8.69E+12`,
 * `100%` to 1. Leading apostrophes are matched too, so that marking is reversible.
 */
const UNSAFE_TEXT_PATTERN = /^'*(?:\s*[=+\-@]|[\t\r]|(?:0\d+|\d{12,}|\d+e\d+|\d+%|true|false)$)/i;

/** Prefixes unsafe text with an apostrophe, which makes a spreadsheet keep it as text. */
export function addTextMarker(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of addTextMarker. */
export function removeTextMarker(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
