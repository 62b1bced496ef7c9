import type { ReportRow } from '@/services/reports/Report';
import type { ReportColumn } from '@/services/reports/reportColumns';
import type { Theme } from '@/ui/theme';

/** In the other columns a negative figure is ordinary, such as a credit balance or a cash out. */
const LOSS_COLUMNS: ReportColumn[] = ['profit', 'margin', 'grossProfit', 'netProfit', 'cashDifference'];

export function getFigureColor(row: ReportRow, column: ReportColumn, theme: Theme): string {
  return LOSS_COLUMNS.includes(column) && Number(row[column]) < 0 ? theme.tones.red.text : theme.text;
}
