import { parseISO } from 'date-fns/parseISO';

import type { Localization } from '@/i18n/createLocalization';
import { formatReportValue } from '@/services/reports/formatReportValue';
import type { ReportRow } from '@/services/reports/Report';
import { COLUMN_KINDS, type ReportColumn } from '@/services/reports/reportColumns';

function formatLabelPart(row: ReportRow, column: ReportColumn, localization: Localization): string {
  const { formatDate, formatWeekdayDate, formatShortDate, formatRelativeDateTime } = localization;
  const value = String(row[column]);
  switch (COLUMN_KINDS[column]) {
    case 'date': {
      const needsYear = formatShortDate(value) === formatDate(value);
      return needsYear ? formatDate(value) : formatWeekdayDate(value);
    }
    case 'dateTime':
      return formatRelativeDateTime(parseISO(value).getTime());
    default:
      return formatReportValue(row, column, localization);
  }
}

/** Folds labelColumns into two lines: the first text as the title, and the other values below it. */
export function formatRowLabel(row: ReportRow, labelColumns: ReportColumn[], localization: Localization) {
  const filledColumns = labelColumns.filter((column) => (row[column] ?? '') !== '');
  const titleColumn = filledColumns.find((column) => COLUMN_KINDS[column] === 'text') ?? filledColumns[0];
  return {
    title: titleColumn ? formatLabelPart(row, titleColumn, localization) : localization.t('common.total'),
    subtitle: filledColumns
      .filter((column) => column !== titleColumn)
      .map((column) => formatLabelPart(row, column, localization))
      .join(' · '),
  };
}
