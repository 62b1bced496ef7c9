import { memoize } from 'es-toolkit/function';

import type { Flag } from '@/database/schema/columnSchemas';
import { MILLISECONDS_PER_MINUTE } from '@/domain/calendarDate';
import type { DocumentType } from '@/domain/documentType';
import type { Money } from '@/domain/money';
import { QUANTITY_EXPONENT, type Quantity, type Unit } from '@/domain/quantity';
import type { StockMovementReason } from '@/domain/stockMovement';
import { PERCENT_EXPONENT } from '@/domain/vat';
import type { Localization } from '@/i18n/createLocalization';

import { createDecimalCell, createTrimmedDecimalCell } from '../csv/encodeCsv';

export type CellFormatters = ReturnType<typeof createCellFormatters>;

/** Returns the local time as `YYYY-MM-DD HH:mm:ss`, which spreadsheets read in every region. */
function formatTimestamp(time: { occurredAt: number; utcOffsetMinutes: number }): string {
  const localTime = new Date(time.occurredAt + time.utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
  return localTime.toISOString().slice(0, 19).replace('T', ' ');
}

/** The labels are memoized, because one translation costs more than the rest of a row. */
export function createCellFormatters({ t, currencyExponent }: Localization) {
  return {
    t,
    currencyExponent,
    formatTimestamp,
    formatAmount: (amount: Money | null) => createDecimalCell(amount, currencyExponent),
    formatQuantity: (quantity: Quantity | null) => createTrimmedDecimalCell(quantity, QUANTITY_EXPONENT),
    formatRate: (basisPoints: number) => createTrimmedDecimalCell(basisPoints, PERCENT_EXPONENT),
    formatFlag: memoize((flag: Flag) => t(flag ? 'importExport.yes' : 'importExport.no')),
    formatUnit: memoize((unit: Unit) => t(`common.units.${unit}`)),
    formatDocumentType: memoize((type: DocumentType) => t(`common.documentTypes.${type}`)),
    formatMovementReason: memoize((reason: StockMovementReason) => t(`stock.reasons.${reason}`)),
  };
}
