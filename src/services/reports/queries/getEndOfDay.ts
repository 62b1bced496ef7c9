import type { DateRange } from '@/domain/calendarDate';

import { getDailySummary, SALES_FIGURES } from './getDailySummary';
import { getReportedShift } from './getReportedShift';
import { listVatRateTotals } from './listVatRateTotals';
import type { ServiceContext } from '../../ServiceContext';
import { sumFields } from '../sumFields';

/** sales and vatRates cover range exactly. shifts holds, whole, each shift with a document in range. */
export async function getEndOfDay(context: ServiceContext, range: DateRange) {
  const days = await getDailySummary(context, range);
  const shiftRows = await context.database
    .selectFrom('shiftDay')
    .select('shiftId')
    .distinct()
    .where((builder) => builder.between('businessDate', range.startDate, range.endDate))
    .execute();
  const shifts = await Promise.all(shiftRows.map(({ shiftId }) => getReportedShift(context, shiftId)));
  return {
    sales: sumFields(days, SALES_FIGURES),
    vatRates: await listVatRateTotals(context, range, 'output'),
    shifts: shifts.sort((first, second) => first.openedAt - second.openedAt),
  };
}
