import { sumBy } from 'es-toolkit/math';
import { sql, type SqlBool } from 'kysely';

import { MILLISECONDS_PER_MINUTE, type CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';

import { LOCAL_EPOCH_SECONDS } from './documentHeader';
import { getDailySummary } from './getDailySummary';
import { getSalesChart } from './getSalesChart';
import { getCurrentDate } from '../../getCurrentDate';
import { getPartyTotals } from '../../parties/getPartyTotals';
import type { ServiceContext } from '../../ServiceContext';
import { getComparisonRange, resolvePeriod, type ReportPeriod } from '../reportPeriod';
import { sumFields } from '../sumFields';

export type SalesOverview = Awaited<ReturnType<typeof getSalesOverview>>;

/** Returns the sales of date that came later in their day than the current time of day. */
async function sumLaterSales({ database, clock }: ServiceContext, date: CalendarDate): Promise<Money> {
  const currentTime = clock.getTime();
  const localEpochMs = currentTime + clock.getUtcOffsetMinutes(currentTime) * MILLISECONDS_PER_MINUTE;
  const { totalSales } = await database
    .selectFrom('document')
    .crossJoin('sale')
    .select(sql<Money>`coalesce(sum(total), 0)`.as('totalSales'))
    .whereRef('sale.documentId', '=', 'document.id')
    .where('businessDate', '=', date)
    .where(
      sql<SqlBool>`time(${LOCAL_EPOCH_SECONDS}, 'unixepoch') > time(${localEpochMs} / 1000, 'unixepoch')`,
    )
    .executeTakeFirstOrThrow();
  return totalSales;
}

/** A period that ends today is unfinished, so previousSales also stops at the current time of day. */
export async function getSalesOverview(context: ServiceContext, { period }: { period: ReportPeriod }) {
  const currentDate = getCurrentDate(context.clock);
  const range = resolvePeriod(period, currentDate);
  const days = await getDailySummary(context, range);
  const comparisonRange = getComparisonRange(period, currentDate);
  const previousDays = await getDailySummary(context, comparisonRange);
  const isUnfinished = range.endDate === currentDate;
  const laterSales = isUnfinished ? await sumLaterSales(context, comparisonRange.endDate) : 0;
  return {
    ...sumFields(days, ['totalSales', 'profit', 'saleCount', 'uncostedAmount']),
    isUnfinished,
    previousSales: sumBy(previousDays, (day) => day.totalSales) - laterSales,
    owedAmount: (await getPartyTotals(context, { partyType: 'customer' })).debtTotal,
    chart: await getSalesChart(context, range, days),
  };
}
