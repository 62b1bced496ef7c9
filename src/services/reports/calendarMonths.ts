import { addCalendarDays, getCalendarDate, type CalendarDate, type DateRange } from '@/domain/calendarDate';

function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  const utcDate = new Date(date);
  return getCalendarDate(utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1), 0);
}

/** Returns the calendar month that is monthOffset months after the month of date. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  return {
    startDate: getMonthStart(date, monthOffset),
    endDate: addCalendarDays(getMonthStart(date, monthOffset + 1), -1),
  };
}

/** Returns the span of the whole calendar months inside range, or null if there is none. */
export function findWholeMonths(range: DateRange): DateRange | null {
  const { startDate } = getMonthRange(addCalendarDays(range.startDate, -1), 1);
  const { endDate } = getMonthRange(addCalendarDays(range.endDate, 1), -1);
  return startDate < endDate ? { startDate, endDate } : null;
}
