import { UNITS } from '@/domain/quantity';

import { isKeyword } from './keywords';
import { normalizeValueText } from './normalizeValueText';
import type { ValueFormat } from './ValueFormat';
import type { Cell } from '../table/Table';

type DecimalSeparator = ValueFormat['decimalSeparator'];
export type NumberKind = 'amount' | 'quantity' | 'percentage';

const MAXIMUM_TEXT_LENGTH = 60;
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Captures the prefix, the digits with their separators, the power of ten and the suffix. */
const NUMBER_PATTERN = /^(\D*?)((?<!\p{L})[.,٫]\d+|\d(?:[\d.,٫٬'’ ]*\d)?)([eE][+-]?\d+)?(\D*)$/u;

/** Each captures the integer part, with optional groups of three, and the fraction digits. */
const DIGIT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,٬'’ ]\d{3})+)(?:[.٫](\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.٬'’ ]\d{3})+)(?:[,٫](\d+))?$/,
};

/** A minus sign on either side, or an accountant's parentheses. */
const NEGATIVE_AFFIX_PATTERN = /^\((.*)\)$|[-−–]/;

function isAllowedAffix(affix: string, kind: NumberKind): boolean {
  if (kind === 'percentage') return /^[%٪]?$/.test(affix);
  const word = kind === 'amount' ? affix.replace(/\p{Sc}/u, '') : affix;
  if (word === '') return true;
  if (!/^[\p{L}./]+$/u.test(word)) return false;
  return kind === 'amount' ? isKeyword(word, 'currency') : isKeyword(word, ...UNITS);
}

/** Parses a number with optional grouping, sign, and the currency, unit or percent sign that kind allows. */
export function parseNumber(cell: Cell, kind: NumberKind, decimalSeparator: DecimalSeparator): number | null {
  if (typeof cell === 'number') return cell;
  const numberMatch =
    cell.length > MAXIMUM_TEXT_LENGTH ? null : NUMBER_PATTERN.exec(normalizeValueText(cell));
  if (!numberMatch) return null;
  const [, prefix = '', digits = '', powerOfTen = '', suffix = ''] = numberMatch;

  const signedAffix = (prefix + suffix).replaceAll(' ', '');
  const affix = signedAffix.replace(NEGATIVE_AFFIX_PATTERN, '$1');
  const digitMatch = DIGIT_PATTERNS[decimalSeparator].exec(digits);
  if (!digitMatch || !isAllowedAffix(affix, kind)) return null;

  const [, integerPart = '', fractionDigits = '0'] = digitMatch;
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}${powerOfTen}`);
  return affix === signedAffix ? magnitude : 0 - magnitude;
}

/** Returns value × 10^exponent without binary floating-point error: 1.19 gives exactly 119. */
export function shiftDecimalPoint(value: number, exponent: number): number {
  return Number((value * 10 ** exponent).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
