import { sum } from 'es-toolkit/math';

import { PAYMENT_METHODS } from '@/domain/payment';
import type { Localization } from '@/i18n/createLocalization';

import { buildDocumentTables } from './buildDocumentTables';
import { createShiftCashTable } from './createShiftCashTable';
import { createVatRateTable } from './createVatRateTable';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import type { DaySummary } from '../queries/getDailySummary';
import { getEndOfDay } from '../queries/getEndOfDay';
import type { Report, ReportNotice, ReportTable } from '../Report';

function createPaymentTable(sales: Omit<DaySummary, 'businessDate'>, t: Localization['t']): ReportTable {
  const rows = [
    ...PAYMENT_METHODS.map((method) => ({
      description: t(`common.paymentMethods.${method}`),
      amount: sales[`${method}Sales`],
    })),
    { description: t('reports.accounts.cashRounding'), amount: -sales.roundingAmount },
  ];
  return {
    title: t('reports.tables.byPaymentMethod'),
    labelColumns: ['description'],
    figureColumns: ['amount'],
    rows: rows.filter((row) => row.amount !== 0),
    totalRow: { amount: sales.totalSales },
  };
}

export async function buildEndOfDayReport(
  context: ServiceContext,
  { range }: ReportRequest,
  localization: Localization,
): Promise<Report> {
  const { t } = localization;
  const { sales, vatRates, shifts } = await getEndOfDay(context, range);
  const differences = shifts.flatMap((shift) => shift.difference ?? []);
  const hasVat = vatRates.some((rate) => rate.vatRateBasisPoints > 0);

  const notices: ReportNotice[] = [];
  if (shifts.some((shift) => shift.status === 'open')) {
    notices.push({ tone: 'blue', message: t('reports.notices.shiftOpen') });
  }
  if (
    shifts.some((shift) => shift.range.startDate < range.startDate || shift.range.endDate > range.endDate)
  ) {
    notices.push({ tone: 'blue', message: t('reports.notices.shiftSpansMidnight') });
  }

  return {
    title: t('reports.titles.endOfDay'),
    range,
    keyFigures: {
      columns: ['totalSales', 'saleCount', 'cashDifference'],
      row: { ...sales, cashDifference: differences.length > 0 ? sum(differences) : null },
    },
    notices,
    tables: [
      createPaymentTable(sales, t),
      ...shifts.map((shift) => createShiftCashTable(shift, localization)),
      createVatRateTable(t('reports.tables.salesByVatRate'), hasVat ? vatRates : []),
      ...(await buildDocumentTables(context, range, t)),
    ],
  };
}
