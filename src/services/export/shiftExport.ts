import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { PAYMENT_METHODS } from '@/domain/payment';

import type { CsvExport, ExportColumn } from './CsvExport';
import { createRowCountEstimator } from './progressEstimators';
import type { ServiceContext } from '../ServiceContext';
import { getShiftSummary } from '../shifts/getShiftSummary';
import { formatDeviceName } from '../sync/formatDeviceName';

/** Each shift takes several queries. */
const SHIFTS_PER_PAGE = 5;

type ShiftRow = Awaited<ReturnType<typeof getShiftRow>>;

async function getShiftRow(context: ServiceContext, shiftId: string) {
  const summary = await getShiftSummary(context, { shiftId });
  const documents = await context.database
    .selectFrom('document')
    .select(['type', 'occurredAt', 'utcOffsetMinutes'])
    .where('id', 'in', compact([shiftId, summary.closingId]))
    .execute();
  return {
    ...summary,
    opening: documents.find(({ type }) => type === 'shiftOpen'),
    closing: documents.find(({ type }) => type === 'shiftClose'),
    cashReceived: sumBy(summary.cashTotals, ({ amount }) => Math.max(amount, 0)),
    cashPaid: sumBy(summary.cashTotals, ({ amount }) => Math.max(-amount, 0)),
  };
}

async function listShiftPage(context: ServiceContext, lastRow = { id: '' }): Promise<ShiftRow[]> {
  const shifts = await context.database
    .selectFrom('shiftOpen')
    .select('documentId')
    .where('documentId', '>', lastRow.id)
    .orderBy('documentId')
    .limit(SHIFTS_PER_PAGE)
    .execute();
  return Promise.all(shifts.map(({ documentId }) => getShiftRow(context, documentId)));
}

export const shiftExport: CsvExport<ShiftRow> = {
  listPage: listShiftPage,
  createProgressEstimator: (context) => createRowCountEstimator(context, 'shiftOpen'),
  listColumns: ({ t, formatAmount, formatTimestamp }) => [
    [t('common.documentTypes.shiftOpen'), ({ opening }) => (opening ? formatTimestamp(opening) : null)],
    [t('common.documentTypes.shiftClose'), ({ closing }) => (closing ? formatTimestamp(closing) : null)],
    [
      t('importExport.columns.device'),
      (row) => formatDeviceName({ id: row.deviceId, name: row.deviceName }, t),
    ],
    [t('importExport.columns.saleCount'), (row) => row.saleCount],
    [t('importExport.entities.sales'), (row) => formatAmount(row.salesTotal)],
    ...PAYMENT_METHODS.map((method): ExportColumn<ShiftRow> => [
      t(`common.paymentMethods.${method}`),
      (row) => formatAmount(row.paymentTotals.find((total) => total.method === method)?.amount ?? 0),
    ]),
    [t('shift.openingFloat'), (row) => formatAmount(row.openingFloat)],
    [t('importExport.columns.cashReceived'), (row) => formatAmount(row.cashReceived)],
    [t('importExport.columns.cashPaid'), (row) => formatAmount(row.cashPaid)],
    [t('shift.expectedCash'), (row) => formatAmount(row.expectedCash)],
    [t('shift.countedCash'), (row) => formatAmount(row.countedCash)],
    [t('shift.difference'), (row) => formatAmount(row.difference)],
    [t('common.note'), (row) => row.closingNote],
  ],
};
