import type { Localization } from '@/i18n/createLocalization';

import { listUncostedNotices } from './listUncostedNotices';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getDailySummary, SALES_FIGURES } from '../queries/getDailySummary';
import type { Report } from '../Report';
import { sumFields } from '../sumFields';

const COLUMNS = SALES_FIGURES.filter((figure) => figure !== 'uncostedAmount');
type Column = (typeof COLUMNS)[number];

/** Columns that many shops never use. Each is left out while it is zero on every day. */
const OPTIONAL_COLUMNS: Column[] = ['transferSales', 'roundingAmount', 'vatAmount'];

export async function buildDailySummaryReport(
  context: ServiceContext,
  { range }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const days = await getDailySummary(context, range);
  const totalRow = sumFields(days, SALES_FIGURES);
  const omitUnused = (columns: Column[]) =>
    columns.filter((column) => !OPTIONAL_COLUMNS.includes(column) || days.some((day) => day[column] !== 0));
  return {
    title: t('reports.titles.dailySummary'),
    range,
    keyFigures: { columns: ['totalSales', 'profit', 'saleCount'], row: totalRow },
    notices: listUncostedNotices(days, t),
    tables: [
      {
        title: t('reports.tables.byDay'),
        labelColumns: ['businessDate'],
        figureColumns: omitUnused(COLUMNS),
        columnSets: [
          { label: t('reports.columns.totalSales'), columns: ['saleCount', 'totalSales'] },
          {
            label: t('reports.columnSets.payments'),
            columns: omitUnused(['cashSales', 'cardSales', 'transferSales', 'creditSales']),
          },
          {
            label: t('reports.columnSets.deductions'),
            columns: omitUnused(['refundAmount', 'discountAmount', 'roundingAmount']),
          },
          { label: t('reports.columns.profit'), columns: omitUnused(['vatAmount', 'costAmount', 'profit']) },
        ],
        isSortable: true,
        rows: days.map((day) => ({ ...day, link: { type: 'day', date: day.businessDate } })),
        totalRow,
      },
    ],
  };
}
