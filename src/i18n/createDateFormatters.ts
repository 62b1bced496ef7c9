import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Language } from '@/domain/language';
import type { RegionFormat } from '@/domain/RegionFormat';

const DATE_LOCALES = { tr, en: enGB, es, ar };

/** A calendar date, or epoch milliseconds shown in the device's time zone. */
type DateValue = CalendarDate | number;

interface DateFormatOptions {
  language: Language;
  region: RegionFormat;
  currentDate: CalendarDate;
}

function toLocalDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Intl.DateTimeFormat is not used: some Arabic locales return Hijri dates. */
export function createDateFormatters({ language, region, currentDate }: DateFormatOptions, t: TFunction) {
  /** pattern is a date-fns format string. */
  const formatDatePattern = (value: DateValue, pattern: string) =>
    format(toLocalDate(value), pattern, { locale: DATE_LOCALES[language] });
  const formatDate = (value: DateValue) => formatDatePattern(value, 'd MMM yyyy');
  const formatTime = (epochMs: number) =>
    formatDatePattern(epochMs, region.uses24HourClock ? 'HH:mm' : 'h:mm a');

  const formatWeekdayDate = (value: DateValue, weekdayPattern: 'EEE' | 'EEEE' = 'EEE') =>
    formatDatePattern(value, language === 'tr' ? `d MMM ${weekdayPattern}` : `${weekdayPattern} d MMM`);

  /** Omits the current year. */
  function formatShortDate(value: DateValue): string {
    return isSameYear(toLocalDate(value), parseISO(currentDate))
      ? formatDatePattern(value, 'd MMM')
      : formatDate(value);
  }

  /** Returns "Today", "Yesterday" or the short date. */
  function formatRelativeDate(value: DateValue): string {
    const elapsedDayCount = differenceInCalendarDays(parseISO(currentDate), toLocalDate(value));
    if (elapsedDayCount === 0) return t('common.today');
    return elapsedDayCount === 1 ? t('common.yesterday') : formatShortDate(value);
  }

  return {
    firstWeekday: DATE_LOCALES[language].options?.weekStartsOn ?? 0,
    formatDatePattern,
    formatDate,
    formatTime,
    formatWeekdayDate,
    formatShortDate,
    formatRelativeDate,
    formatDateTime: (epochMs: number) => `${formatDate(epochMs)} ${formatTime(epochMs)}`,
    formatRelativeDateTime: (epochMs: number) => `${formatRelativeDate(epochMs)} ${formatTime(epochMs)}`,
  };
}
