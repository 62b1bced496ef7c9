import * as v from 'valibot';

import type { DateRange } from '@/domain/calendarDate';
import { calendarDateSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { requirePro } from '../license/proStatus';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';

const REPORT_IDS = [
  'dailySummary',
  'endOfDay',
  'productSales',
  'vat',
  'ledger',
  'trialBalance',
  'profitAndLoss',
  'stockValue',
] as const;
export type ReportId = (typeof REPORT_IDS)[number];

const dateRangeSchema = v.pipe(
  v.object({ startDate: calendarDateSchema, endDate: calendarDateSchema }),
  v.check(({ startDate, endDate }) => startDate <= endDate, 'inputInvalid'),
);

/** Returns the reports of a business in menu order. */
export function listReportIds(isVatEnabled: boolean): ReportId[] {
  return REPORT_IDS.filter((reportId) => isVatEnabled || reportId !== 'vat');
}

export function isProReport(reportId: ReportId): boolean {
  return reportId !== 'dailySummary' && reportId !== 'endOfDay';
}

/** Throws unless range is valid and this phone's role and tier may read reportId. */
export async function requireReportAccess(
  context: ServiceContext,
  reportId: ReportId,
  range: DateRange,
): Promise<void> {
  parseInput(dateRangeSchema, range);
  await requireOwnerRole(context);
  if (isProReport(reportId)) await requirePro(context);
}
