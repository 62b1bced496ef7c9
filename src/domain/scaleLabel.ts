import * as v from 'valibot';

import { hasValidCheckDigit } from './barcode';
import { codeSchema } from './inputSchemas';
import { scaleAmount } from './money';

const EAN13_LENGTH = 13;
const CHECK_DIGIT_INDEX = EAN13_LENGTH - 1;

/**
 * An EAN-13 that a scale prints: prefix, item code, then a value that ends before the check digit.
 * Digits between the item code and the value, such as a price check digit, are ignored.
 */
export const scaleLabelLayoutSchema = v.pipe(
  v.object({
    prefix: v.pipe(codeSchema, v.nonEmpty('valueRequired'), v.regex(/^\d{1,3}$/, 'scalePrefixInvalid')),
    itemDigitCount: v.picklist([4, 5, 6]),
    valueKind: v.picklist(['weight', 'price']),
    valueDigitCount: v.picklist([4, 5, 6]),
    /** Decimal places of the value, in kilograms or in the currency. */
    valueExponent: v.picklist([0, 1, 2, 3]),
  }),
  v.forward(
    v.check(
      (layout) => layout.prefix.length + layout.itemDigitCount + layout.valueDigitCount <= CHECK_DIGIT_INDEX,
      'scaleLayoutTooLong',
    ),
    ['valueDigitCount'],
  ),
);

export type ScaleLabelLayout = v.InferOutput<typeof scaleLabelLayoutSchema>;

export interface ScaleLabel {
  layout: ScaleLabelLayout;
  itemCode: string;
  valueDigits: string;
}

/** Reads code with the matching layout that has the longest prefix. */
export function parseScaleLabel(code: string, layouts: readonly ScaleLabelLayout[]): ScaleLabel | null {
  if (!/^\d{12,13}$/.test(code) || !hasValidCheckDigit(code)) return null;
  // iOS drops the leading zero of an EAN-13.
  const digits = code.padStart(EAN13_LENGTH, '0');
  const [layout] = layouts
    .filter(({ prefix }) => digits.startsWith(prefix))
    .sort((first, second) => second.prefix.length - first.prefix.length);
  if (!layout) return null;
  return {
    layout,
    itemCode: digits.slice(layout.prefix.length, layout.prefix.length + layout.itemDigitCount),
    valueDigits: digits.slice(CHECK_DIGIT_INDEX - layout.valueDigitCount, CHECK_DIGIT_INDEX),
  };
}

/** Returns the label's weight or price as an integer scaled by 10^exponent. */
export function getScaleLabelValue({ layout, valueDigits }: ScaleLabel, exponent: number): number {
  return scaleAmount(Number(valueDigits), 10 ** exponent, 10 ** layout.valueExponent);
}
