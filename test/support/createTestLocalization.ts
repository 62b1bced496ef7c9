import { getCalendarDate } from '@/domain/calendarDate';
import type { CurrencyCode } from '@/domain/currency';
import type { Language } from '@/domain/language';
import { createLocalization } from '@/i18n/createLocalization';

import { TEST_START_TIME } from './createTestContext';

/** Turkish and Spanish get a region with a decimal comma. */
export function createTestLocalization(language: Language = 'en', currencyCode: CurrencyCode = 'EUR') {
  const [decimalSeparator, groupingSeparator] =
    language === 'tr' || language === 'es' ? [',', '.'] : ['.', ','];
  return createLocalization({
    language,
    currencyCode,
    region: { decimalSeparator, groupingSeparator, uses24HourClock: true },
    currentDate: getCalendarDate(TEST_START_TIME, 0),
  });
}
