import type { Localization } from '@/i18n/createLocalization';

import { buildDocumentTables } from './buildDocumentTables';
import { createShiftCashTable } from './createShiftCashTable';
import type { ServiceContext } from '../../ServiceContext';
import { listSalesRows } from '../../shifts/shiftSummaryRows';
import { getReportedShift } from '../queries/getReportedShift';
import type { Report, ReportRow, ReportTable } from '../Report';

/** Holds no cost or profit, so the staff role may share it for its own drawer. */
export async function buildShiftSummaryReport(
  context: ServiceContext,
  shiftId: string,
  localization: Localization,
): Promise<Report> {
  const { t } = localization;
  const shift = await getReportedShift(context, shiftId);
  const createSalesTable = (title: string, rows: ReportRow[]): ReportTable => ({
    title,
    labelColumns: ['description'],
    figureColumns: ['amount'],
    rows,
    totalRow: { amount: shift.salesTotal },
  });
  return {
    title: `${t('shift.summary')} ${shift.shiftNumber}`,
    range: shift.range,
    keyFigures: {
      columns: ['totalSales', 'expectedCash', 'countedCash', 'cashDifference'],
      row: { ...shift, totalSales: shift.salesTotal, cashDifference: shift.difference },
    },
    notices: [],
    tables: [
      createShiftCashTable(shift, localization),
      createSalesTable(
        t('reports.columns.totalSales'),
        listSalesRows(shift, t).map(({ label, amount }) => ({ description: label, amount })),
      ),
      createSalesTable(
        t('reports.tables.byPaymentMethod'),
        shift.paymentTotals.map(({ method, amount }) => ({
          description: t(`common.paymentMethods.${method}`),
          amount,
        })),
      ),
      ...(await buildDocumentTables(context, { shiftId }, t)),
    ],
  };
}
