import * as v from 'valibot';

import { CATALOG_ICON_NAMES, TINTS } from '@/domain/appearance';
import { getCurrencyExponent, getMaximumTypedAmount, type CurrencyCode } from '@/domain/currency';
import {
  amountSchema,
  calendarDateSchema,
  codeSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  rateSchema,
  signedAmountSchema,
  signedQuantitySchema,
} from '@/domain/inputSchemas';
import type { Money } from '@/domain/money';
import { QUANTITY_EXPONENT, UNITS } from '@/domain/quantity';

import { parseFlag, parseUnit } from './keywords';
import { normalizeName } from './normalizeName';
import { parseBarcode, parseCode } from './parseCode';
import { parseDate } from './parseDate';
import { parseNumber, shiftDecimalPoint } from './parseNumber';
import { parseVatRate } from './parseVatRate';
import type { ValueFormat } from './ValueFormat';
import { productInputSchema } from '../../catalog/productInputSchema';
import { parseBarcodeList, parseBatchList } from '../../csv/listCells';
import type { SkipReason } from '../SkippedRow';
import type { Cell } from '../table/Table';

export type ParseOptions = ValueFormat & { currencyCode: CurrencyCode };
type CellParser = (cell: Cell, options: ParseOptions) => unknown;

/** A row is skipped for reason when the result of parseCell does not satisfy schema. */
function defineField<Schema extends v.GenericSchema>(
  parseCell: CellParser,
  schema: Schema,
  reason: SkipReason,
) {
  return { parseCell, schema, reason };
}

function scaleNumber(value: number | null, exponent: number, isRounded: boolean): number | null {
  if (value === null) return null;
  const scaledValue = shiftDecimalPoint(value, exponent);
  return isRounded ? Math.sign(scaledValue) * Math.round(Math.abs(scaledValue)) : scaledValue;
}

/** The limit of a typed amount also rejects a barcode in an amount column. */
function parseMoney(
  cell: Cell,
  { decimalSeparator, currencyCode }: ParseOptions,
  isRounded: boolean,
): Money | null {
  const amount = scaleNumber(
    parseNumber(cell, 'amount', decimalSeparator),
    getCurrencyExponent(currencyCode),
    isRounded,
  );
  return amount !== null && Math.abs(amount) <= getMaximumTypedAmount(currencyCode) ? amount : null;
}

// A workbook's formula results have more decimals than it shows, so its number cells are rounded.
// Text with too many decimals stays fractional, which the integer schemas reject.

const parseAmount: CellParser = (cell, options) => parseMoney(cell, options, typeof cell === 'number');

const parseQuantity: CellParser = (cell, { decimalSeparator }) =>
  scaleNumber(parseNumber(cell, 'quantity', decimalSeparator), QUANTITY_EXPONENT, typeof cell === 'number');

/** A unit cost is often a case price divided by its size, so it is always rounded. */
const parseCost: CellParser = (cell, options) => parseMoney(cell, options, true);

const parseRate: CellParser = (cell, options) =>
  scaleNumber(parseVatRate(cell, options), 0, options.vatRounding === 'round');

const NAME_FIELD = defineField(normalizeName, nameSchema, 'textTooLong');
const FLAG_FIELD = defineField(parseFlag, v.boolean(), 'invalidValue');

export const FIELD_PARSERS = {
  name: NAME_FIELD,
  barcode: defineField(parseBarcode, v.pipe(codeSchema, v.nonEmpty()), 'invalidBarcode'),
  sku: defineField(parseCode, codeSchema, 'invalidSku'),
  categoryName: NAME_FIELD,
  supplierName: NAME_FIELD,
  salePrice: defineField(parseAmount, amountSchema, 'invalidPrice'),
  costPrice: defineField(parseCost, amountSchema, 'invalidCost'),
  vatRateBasisPoints: defineField(parseRate, rateSchema, 'invalidVatRate'),
  unit: defineField(parseUnit, v.picklist(UNITS), 'invalidUnit'),
  quantity: defineField(parseQuantity, signedQuantitySchema, 'invalidQuantity'),
  lowStockThreshold: defineField(parseQuantity, quantitySchema, 'invalidQuantity'),
  expiryDate: defineField(
    (cell, { dateOrder }) => parseDate(cell, dateOrder),
    calendarDateSchema,
    'invalidDate',
  ),
  batches: defineField(
    (cell) => parseBatchList(String(cell)),
    productInputSchema.entries.batches,
    'invalidDate',
  ),
  otherBarcodes: defineField(
    (cell, { currencyCode }) => parseBarcodeList(String(cell), getCurrencyExponent(currencyCode)),
    productInputSchema.entries.barcodes,
    'invalidBarcode',
  ),
  icon: defineField(String, v.picklist(CATALOG_ICON_NAMES), 'invalidValue'),
  tint: defineField((cell) => String(cell).toLowerCase(), v.picklist(TINTS), 'invalidValue'),
  isFavorite: FLAG_FIELD,
  isOpenPrice: FLAG_FIELD,
  tracksStock: FLAG_FIELD,
  isArchived: FLAG_FIELD,
  phone: defineField(parseCode, codeSchema, 'invalidPhone'),
  openingBalance: defineField(parseAmount, signedAmountSchema, 'invalidAmount'),
  creditLimit: defineField(parseAmount, amountSchema, 'invalidAmount'),
  note: defineField(String, noteSchema, 'textTooLong'),
};

export type RecordField = keyof typeof FIELD_PARSERS;

/** The valid values of one row. A field is absent when its cell is blank or its column is not mapped. */
export type ImportRecord = { rowNumber: number } & {
  [Field in RecordField]?: v.InferOutput<(typeof FIELD_PARSERS)[Field]['schema']>;
};
