const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,٫](\d*))?$/;
const COMMA_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.٫](\d*))?$/;
const PERIOD_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:[,٫](\d*))?$/;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Parses typed, unsigned decimal text into an integer scaled by 10^exponent, or returns null.
 * A single `.` or `,` is the decimal separator unless more than exponent digits follow it.
 */
export function parseDecimalText(text: string, exponent: number): number | null {
  const compactText = normalizeDigits(text).replace(/[\s٬]/g, '');
  if (!/\d/.test(compactText)) return null;

  for (const pattern of [UNGROUPED_PATTERN, COMMA_GROUPED_PATTERN, PERIOD_GROUPED_PATTERN]) {
    const [matchedText, integerPart = '', fractionDigits = ''] = pattern.exec(compactText) ?? [];
    if (matchedText === undefined || fractionDigits.length > exponent) continue;
    const value = Number(integerPart.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0'));
    return Number.isSafeInteger(value) ? value : null;
  }
  return null;
}

/** Formats an integer scaled by 10^exponent with ASCII digits, a period and no grouping: `-12.50`. */
export function formatDecimalText(value: number, exponent: number): string {
  const digits = String(Math.abs(value)).padStart(exponent + 1, '0');
  const magnitude = exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return value < 0 ? `-${magnitude}` : magnitude;
}

/** Removes trailing fraction zeros from the result of formatDecimalText: `12.500` becomes `12.5`. */
export function trimFractionZeros(decimalText: string): string {
  return decimalText.includes('.') ? decimalText.replace(/\.?0+$/, '') : decimalText;
}
