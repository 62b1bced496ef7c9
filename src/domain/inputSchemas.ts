import * as v from 'valibot';

import { isCalendarDate } from './calendarDate';
import { normalizeDigits } from './decimalText';
import { BASIS_POINTS_PER_UNIT } from './vat';

// The message of each rule is a DomainErrorCode, which forms and parseInput translate.

export const MAXIMUM_AMOUNT = 9_999_999_999_999;
export const MAXIMUM_QUANTITY = 999_999_999;
export const MAXIMUM_NAME_LENGTH = 120;
const MAXIMUM_CODE_LENGTH = 48;
export const MAXIMUM_NOTE_LENGTH = 500;

/** iOS truncates bound text at a NUL character, so the schema removes it. */
function createTextSchema(maximumLength: number) {
  return v.pipe(
    v.string('valueRequired'),
    v.transform((text) => text.replaceAll('\0', '').trim()),
    v.maxLength(maximumLength, 'textTooLong'),
  );
}

const integerSchema = v.pipe(v.number('numberInvalid'), v.integer('numberInvalid'));
const unsignedIntegerSchema = v.pipe(integerSchema, v.minValue(0, 'numberNegative'));

export const idSchema = v.pipe(v.string(), v.uuid());
export const nameSchema = v.pipe(createTextSchema(MAXIMUM_NAME_LENGTH), v.nonEmpty('valueRequired'));
export const noteSchema = createTextSchema(MAXIMUM_NOTE_LENGTH);

/** A barcode, SKU or phone number. Digits are stored as ASCII. */
export const codeSchema = v.pipe(createTextSchema(MAXIMUM_CODE_LENGTH), v.transform(normalizeDigits));

export const amountSchema = v.pipe(unsignedIntegerSchema, v.maxValue(MAXIMUM_AMOUNT, 'numberTooLarge'));
export const positiveAmountSchema = v.pipe(amountSchema, v.minValue(1, 'numberNotPositive'));
export const signedAmountSchema = v.pipe(
  integerSchema,
  v.check((amount) => Math.abs(amount) <= MAXIMUM_AMOUNT, 'numberTooLarge'),
);

export const quantitySchema = v.pipe(unsignedIntegerSchema, v.maxValue(MAXIMUM_QUANTITY, 'numberTooLarge'));
export const positiveQuantitySchema = v.pipe(quantitySchema, v.minValue(1, 'numberNotPositive'));
export const signedQuantitySchema = v.pipe(
  integerSchema,
  v.check((quantity) => Math.abs(quantity) <= MAXIMUM_QUANTITY, 'numberTooLarge'),
);

/** A percentage from 0 to 100, in basis points. */
export const rateSchema = v.pipe(unsignedIntegerSchema, v.maxValue(BASIS_POINTS_PER_UNIT, 'numberTooLarge'));

export const calendarDateSchema = v.pipe(v.string('dateInvalid'), v.check(isCalendarDate, 'dateInvalid'));
export const expiryBatchSchema = v.object({
  expiryDate: calendarDateSchema,
  quantity: positiveQuantitySchema,
});
