import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import type { Localization } from '@/i18n/createLocalization';

import { listCashRows } from '../../shifts/shiftSummaryRows';
import { formatDeviceName } from '../../sync/formatDeviceName';
import type { ReportedShift } from '../queries/getReportedShift';
import type { ReportRow, ReportTable } from '../Report';

function formatShiftTimes(
  { status, openingLocalTime, closingLocalTime }: ReportedShift,
  localization: Localization,
) {
  const { t, formatDateTime, formatTime } = localization;
  const openingTime = parseISO(openingLocalTime).getTime();
  if (status !== 'closed') return `${formatDateTime(openingTime)} · ${t(`shift.status.${status}`)}`;
  const closingTime = parseISO(closingLocalTime).getTime();
  const formatClosingTime = isSameDay(openingTime, closingTime) ? formatTime : formatDateTime;
  return `${formatDateTime(openingTime)} – ${formatClosingTime(closingTime)}`;
}

/** Returns the reconciliation of shift, from its opening float to its difference. */
export function createShiftCashTable(shift: ReportedShift, localization: Localization): ReportTable {
  const { t } = localization;
  const deviceName = formatDeviceName({ id: shift.deviceId, name: shift.deviceName }, t);
  const countRows: ReportRow[] = [
    { description: t('shift.countedCash'), amount: shift.countedCash },
    {
      description: t('shift.difference'),
      details: shift.closingNote,
      amount: shift.difference,
      isTotal: true,
    },
  ];
  return {
    title: t('reports.tables.shift', { shiftNumber: shift.shiftNumber, deviceName }),
    subtitle: formatShiftTimes(shift, localization),
    labelColumns: shift.closingNote ? ['description', 'details'] : ['description'],
    figureColumns: ['amount'],
    rows: [
      { description: t('shift.openingFloat'), amount: shift.openingFloat },
      ...listCashRows(shift, t).map(({ label, amount }) => ({ description: label, amount })),
      { description: t('shift.expectedCash'), amount: shift.expectedCash, isTotal: true },
      ...(shift.status === 'closed' ? countRows : []),
    ],
  };
}
