import { formatDecimalText, parseDecimalText, trimFractionZeros } from '@/domain/decimalText';
import type { ExpiryBatch } from '@/domain/expiryBatches';
import { QUANTITY_EXPONENT } from '@/domain/quantity';

import type { ProductFields } from '../catalog/productInputSchema';

// A product is one row, so its batches and further barcodes are lists within a cell.
// The parse functions leave validation to the product's input schema.

const BARCODE_ITEM_PATTERN = /^(.+?)(?: x (\d+)(?: = (\S+))?)?$/s;

function splitItems(text: string): string[] {
  return text.split('|').map((item) => item.trim());
}

/** Returns text such as `2030-03-01: 10 | 2030-06-01: 2.5`. */
export function formatBatchList(batches: readonly ExpiryBatch[]): string {
  return batches
    .map(
      (batch) =>
        `${batch.expiryDate}: ${trimFractionZeros(formatDecimalText(batch.quantity, QUANTITY_EXPONENT))}`,
    )
    .join(' | ');
}

export function parseBatchList(text: string): unknown[] {
  return splitItems(text).map((item) => {
    const [dateText = '', quantityText = ''] = item.split(':');
    return { expiryDate: dateText.trim(), quantity: parseDecimalText(quantityText, QUANTITY_EXPONENT) };
  });
}

/** Returns text such as `8410000000016 x 1 | 8410000000023 x 6 = 5.40`: code, pack size and pack price. */
export function formatBarcodeList(barcodes: ProductFields['barcodes'], currencyExponent: number): string {
  return barcodes
    .map(({ code, packSize, packPrice }) => {
      const pack = `${code} x ${packSize}`;
      return packPrice === null ? pack : `${pack} = ${formatDecimalText(packPrice, currencyExponent)}`;
    })
    .join(' | ');
}

export function parseBarcodeList(text: string, currencyExponent: number): unknown[] {
  return splitItems(text).map((item) => {
    const [, code, packSizeText = '1', priceText] = BARCODE_ITEM_PATTERN.exec(item) ?? [];
    const packPrice = priceText === undefined ? null : (parseDecimalText(priceText, currencyExponent) ?? NaN);
    return { code, packSize: Number(packSizeText), packPrice };
  });
}
