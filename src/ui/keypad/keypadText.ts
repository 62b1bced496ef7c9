import { parseDecimalText } from '@/domain/decimalText';

export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number] | '00';

interface NumberLimits {
  /** The number of decimal places. */
  exponent: number;
  maximumValue: number;
}

/** Returns the ASCII decimal text after key. A key that would exceed a limit is ignored. */
export function applyKeypadKey(
  text: string,
  key: KeypadKey,
  { exponent, maximumValue }: NumberLimits,
): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;

  const nextText = (text + key).replace(/^0+(?=\d)/, '');
  const [, fractionDigits = ''] = nextText.split('.');
  if (fractionDigits.length > exponent) return text;
  return (parseDecimalText(nextText, exponent) ?? Infinity) > maximumValue ? text : nextText;
}
