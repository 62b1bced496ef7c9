export type SkipReason =
  | 'nameMissing'
  | 'priceMissing'
  | 'invalidPrice'
  | 'invalidCost'
  | 'invalidAmount'
  | 'invalidVatRate'
  | 'invalidQuantity'
  | 'invalidUnit'
  | 'invalidDate'
  | 'invalidBarcode'
  | 'invalidSku'
  | 'invalidPhone'
  | 'invalidValue'
  | 'textTooLong'
  | 'extraCells'
  | 'totalRow'
  | 'archived'
  | 'duplicateBarcode'
  | 'duplicateName'
  | 'barcodeInUse'
  | 'ambiguousMatch'
  | 'productLimitReached';

export interface SkippedRow {
  /** The row number that a spreadsheet shows. */
  rowNumber: number;
  reason: SkipReason;
  /** The row's name and its invalid cell, if any, for recognizing the row. */
  text: string;
}

export function createSkippedRow(
  record: { rowNumber: number; name?: string },
  reason: SkipReason,
): SkippedRow {
  return { rowNumber: record.rowNumber, reason, text: record.name ?? '' };
}
