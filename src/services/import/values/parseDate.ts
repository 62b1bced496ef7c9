import type { Month } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { tr } from 'date-fns/locale/tr';
import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { addCalendarDays, isCalendarDate, type CalendarDate } from '@/domain/calendarDate';

import { normalizeLabel } from '../normalizeLabel';
import { normalizeValueText } from './normalizeValueText';
import type { ValueFormat } from './ValueFormat';
import type { Cell } from '../table/Table';

const MAXIMUM_TEXT_LENGTH = 60;

/** Day 0 of a spreadsheet's date serial numbers. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^[4-6]\d{4}$/;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const TIME_PATTERN = /[T ]\d{1,2}:\d\d.*/;
const ORDINAL_SUFFIX_OR_PREPOSITION_PATTERN = /(?<=\d)(st|nd|rd|th)\b| del? /gi;

const getMonthNumbersByName = once(() => {
  const monthNumbers = new Map([['sept', 9]]);
  for (const { localize } of [enGB, tr, es, ar]) {
    for (const monthIndex of range(12) as Month[]) {
      monthNumbers.set(normalizeLabel(localize.month(monthIndex, { width: 'wide' })), monthIndex + 1);
      monthNumbers.set(normalizeLabel(localize.month(monthIndex, { width: 'abbreviated' })), monthIndex + 1);
    }
  }
  return monthNumbers;
});

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  const month = /\d/.test(monthText)
    ? monthText
    : String(getMonthNumbersByName().get(normalizeLabel(monthText)));
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const date = `${year}-${month.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  // Another century is a typing error or a Hijri year.
  return date.startsWith('20') && isCalendarDate(date) ? date : null;
}

/** dateOrder applies only to a date of three numbers that does not start with a four-digit year. */
export function parseDate(cell: Cell, dateOrder: ValueFormat['dateOrder']): CalendarDate | null {
  const text = normalizeValueText(cell);
  if (text.length > MAXIMUM_TEXT_LENGTH) return null;
  if (SERIAL_PATTERN.test(text)) return addCalendarDays(SERIAL_EPOCH, Number(text));

  const parts = text
    .replace(TIME_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .replace(ORDINAL_SUFFIX_OR_PREPOSITION_PATTERN, ' ')
    .match(/\d+|\p{L}+/gu);
  if (parts?.length !== 3) return null;
  const [first, second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isMonthFirst = /\D/.test(first) || (dateOrder === 'monthFirst' && /\d/.test(second));
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}
