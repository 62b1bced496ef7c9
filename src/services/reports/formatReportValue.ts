import { parseISO } from 'date-fns/parseISO';

import type { DateRange } from '@/domain/calendarDate';
import { formatDecimalText } from '@/domain/decimalText';
import type { Localization } from '@/i18n/createLocalization';

import type { ReportRow } from './Report';
import { COLUMN_KINDS, type ReportColumn } from './reportColumns';

/** Formats one column of row for a reader. An empty cell gives an empty string. */
export function formatReportValue(row: ReportRow, column: ReportColumn, localization: Localization): string {
  const value = row[column];
  if (value === null || value === undefined) return '';
  switch (COLUMN_KINDS[column]) {
    case 'text':
      return String(value);
    case 'date':
      return localization.formatDate(value);
    case 'dateTime':
      return localization.formatDateTime(parseISO(String(value)).getTime());
    case 'money':
      return localization.formatMoney(Number(value));
    case 'quantity':
      return localization.formatQuantity(Number(value), row.unit ?? 'piece');
    case 'percent':
      return column === 'vatRateBasisPoints'
        ? localization.formatPercent(Number(value))
        : localization.formatPercentText((Number(value) / 100).toFixed(1));
    case 'count':
      return localization.formatInteger(Number(value));
  }
}

/** Like formatReportValue, without the currency symbol that a table would repeat in every cell. */
export function formatTableCell(row: ReportRow, column: ReportColumn, localization: Localization): string {
  const value = row[column];
  return COLUMN_KINDS[column] === 'money' && typeof value === 'number'
    ? localization.formatNumberText(formatDecimalText(value, localization.currencyExponent))
    : formatReportValue(row, column, localization);
}

export function formatDateRange({ startDate, endDate }: DateRange, formatDate: Localization['formatDate']) {
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
