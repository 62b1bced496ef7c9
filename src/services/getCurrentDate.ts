import { getCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { Clock } from '@/platform/Clock';

export function getCurrentDate(clock: Clock): CalendarDate {
  const epochMs = clock.getTime();
  return getCalendarDate(epochMs, clock.getUtcOffsetMinutes(epochMs));
}
