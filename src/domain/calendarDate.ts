import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

/** A date without a time zone, as `YYYY-MM-DD` in ASCII digits. Compares correctly as text. */
export type CalendarDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date at epochMs in a time zone that is utcOffsetMinutes ahead of UTC. */
export function getCalendarDate(epochMs: number, utcOffsetMinutes: number): CalendarDate {
  return new Date(epochMs + utcOffsetMinutes * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY, 0);
}

/** Returns endDate − startDate in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function isCalendarDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && getCalendarDate(epochMs, 0) === text;
}

/** Returns the six weeks that cover the month of date. firstWeekday is 0 for Sunday. */
export function listMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const firstDate = `${date.slice(0, 7)}-01`;
  const leadingDayCount = (new Date(firstDate).getUTCDay() + 7 - firstWeekday) % 7;
  return chunk(
    range(6 * 7).map((dayIndex) => addCalendarDays(firstDate, dayIndex - leadingDayCount)),
    7,
  );
}
