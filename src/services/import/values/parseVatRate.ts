import { PERCENT_EXPONENT } from '@/domain/vat';

import { parseNumber, shiftDecimalPoint } from './parseNumber';
import type { ValueFormat } from './ValueFormat';
import type { Cell } from '../table/Table';

/** Returns the rate in basis points, not yet rounded. */
export function parseVatRate(
  cell: Cell,
  { decimalSeparator, vatScale }: Pick<ValueFormat, 'decimalSeparator' | 'vatScale'>,
): number | null {
  const value = parseNumber(cell, 'percentage', decimalSeparator);
  if (value === null) return null;
  const isFraction = value < 1 && vatScale === 'fraction' && !/[%٪]/.test(String(cell));
  return shiftDecimalPoint(isFraction ? value * 100 : value, PERCENT_EXPONENT);
}
