import type { Localization } from '@/i18n/createLocalization';

import { listCashRows } from '../../shifts/shiftSummaryRows';
import { formatDeviceName } from '../../sync/formatDeviceName';
import { formatReportValue } from '../formatReportValue';
import type { ReportedShift } from '../queries/getReportedShift';
import type { ReportRow, ReportTable } from '../Report';

/** Returns the reconciliation of shift, from its opening float to its difference. */
export function createShiftCashTable(shift: ReportedShift, localization: Localization): ReportTable {
  const { t } = localization;
  const formatLocalTime = (localTime?: string) => formatReportValue({ localTime }, 'localTime', localization);
  const deviceName = formatDeviceName({ id: shift.deviceId, name: shift.deviceName }, t);
  const ending =
    shift.status === 'closed' ? formatLocalTime(shift.closingLocalTime) : t(`shift.status.${shift.status}`);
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
    subtitle: `${formatLocalTime(shift.openingLocalTime)} – ${ending}`,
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
