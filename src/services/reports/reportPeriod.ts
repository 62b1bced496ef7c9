import { addCalendarDays, countDaysBetween, type CalendarDate, type DateRange } from '@/domain/calendarDate';

import { getMonthRange } from './calendarMonths';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

/** A preset follows the current date; a DateRange is fixed. */
export type ReportPeriod = (typeof PERIOD_PRESETS)[number] | DateRange;

const MONTHS_PER_YEAR = 12;

export function createDayRange(date: CalendarDate): DateRange {
  return { startDate: date, endDate: date };
}

export function resolvePeriod(period: ReportPeriod, currentDate: CalendarDate): DateRange {
  switch (period) {
    case 'today':
      return createDayRange(currentDate);
    case 'yesterday':
      return createDayRange(addCalendarDays(currentDate, -1));
    case 'last7Days':
      return { startDate: addCalendarDays(currentDate, -6), endDate: currentDate };
    case 'thisMonth':
      return { ...getMonthRange(currentDate), endDate: currentDate };
    case 'lastMonth':
      return getMonthRange(currentDate, -1);
    case 'thisYear':
      return { startDate: `${currentDate.slice(0, 4)}-01-01`, endDate: currentDate };
    default:
      return period;
  }
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
function subtractMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { endDate } = getMonthRange(date, -monthCount);
  const sameDay = endDate.slice(0, 8) + date.slice(8);
  return sameDay < endDate ? sameDay : endDate;
}

/** Returns the same part of the previous month or year, or else as many days just before period. */
export function getComparisonRange(period: ReportPeriod, currentDate: CalendarDate): DateRange {
  const { startDate, endDate } = resolvePeriod(period, currentDate);
  if (period === 'lastMonth') return getMonthRange(startDate, -1);
  if (period === 'thisMonth' || period === 'thisYear') {
    const monthCount = period === 'thisYear' ? MONTHS_PER_YEAR : 1;
    return { startDate: subtractMonths(startDate, monthCount), endDate: subtractMonths(endDate, monthCount) };
  }
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return { startDate: addCalendarDays(startDate, -dayCount), endDate: addCalendarDays(startDate, -1) };
}
