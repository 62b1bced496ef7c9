import { groupBy, uniq } from 'es-toolkit/array';
import { range as listIntegers, sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import { addCalendarDays, countDaysBetween, type CalendarDate, type DateRange } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';

import { LOCAL_EPOCH_SECONDS } from './documentHeader';
import type { DaySummary } from './getDailySummary';
import type { ServiceContext } from '../../ServiceContext';

const MAXIMUM_DAY_BAR_COUNT = 45;

/** An hourly chart spans at least these hours, so that one sale is not one bar across the screen. */
const USUAL_OPENING_HOURS = [8, 20];

export interface SalesChart {
  interval: 'hour' | 'day' | 'month';
  /** start is local ISO text: `2027-01-15T08`, `2027-01-15` or `2027-01`. */
  bars: { start: string; totalSales: Money }[];
}

async function listHourBars({ database }: ServiceContext, date: CalendarDate): Promise<SalesChart['bars']> {
  const { rows } = await sql<{ hour: number; totalSales: Money }>`
    select cast(strftime('%H', ${LOCAL_EPOCH_SECONDS}, 'unixepoch') as integer) as hour, sum(total) as totalSales
    from document cross join sale on documentId = document.id
    where businessDate = ${date}
    group by hour`.execute(database);
  const hours = [...USUAL_OPENING_HOURS, ...rows.map((row) => row.hour)];
  return listIntegers(Math.min(...hours), Math.max(...hours) + 1).map((hour) => ({
    start: `${date}T${String(hour).padStart(2, '0')}`,
    totalSales: rows.find((row) => row.hour === hour)?.totalSales ?? 0,
  }));
}

/** Returns a bar for every interval of range, also for those without sales. days is its daily summary. */
export async function getSalesChart(
  context: ServiceContext,
  { startDate, endDate }: DateRange,
  days: readonly DaySummary[],
): Promise<SalesChart> {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount === 1) return { interval: 'hour', bars: await listHourBars(context, startDate) };

  const interval = dayCount > MAXIMUM_DAY_BAR_COUNT ? 'month' : 'day';
  const getBarStart = (date: CalendarDate) => (interval === 'month' ? date.slice(0, 7) : date);
  const daysByStart = groupBy(days, (day) => getBarStart(day.businessDate));
  const barStarts = listIntegers(dayCount).map((dayIndex) =>
    getBarStart(addCalendarDays(startDate, dayIndex)),
  );
  const bars = uniq(barStarts).map((start) => ({
    start,
    totalSales: sumBy(daysByStart[start] ?? [], (day) => day.totalSales),
  }));
  return { interval, bars };
}
