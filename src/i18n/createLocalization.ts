// Hermes lacks Intl.PluralRules, without which i18next silently picks wrong Arabic plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';

import { createInstance } from 'i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import type { CurrencyCode } from '@/domain/currency';
import { DomainError } from '@/domain/errors/DomainError';
import type { Language } from '@/domain/language';
import type { RegionFormat } from '@/domain/RegionFormat';

import { messages as ar } from './ar/messages';
import { createDateFormatters } from './createDateFormatters';
import { createNumberFormatters } from './createNumberFormatters';
import { messages as en } from './en/messages';
import { messages as es } from './es/messages';
import { messages as tr } from './tr/messages';

const MESSAGES = { tr, en, es, ar };

interface LocalizationOptions {
  language: Language;
  currencyCode: CurrencyCode;
  region: RegionFormat;
  /** The date that is "Today". Formatters read no clock, because their results are memoized. */
  currentDate: CalendarDate;
}

export type Localization = ReturnType<typeof createLocalization>;

/** Returns the translator and formatters. A message formats a parameter as `{{balance, money}}`. */
export function createLocalization(options: LocalizationOptions) {
  const { language, currencyCode, region } = options;
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const t = i18next.getFixedT(language);
  const numberFormatters = createNumberFormatters(language, currencyCode, region);
  const dateFormatters = createDateFormatters(options, t);

  i18next.services.formatter?.add('money', numberFormatters.formatMoney);
  i18next.services.formatter?.add('integer', numberFormatters.formatInteger);
  i18next.services.formatter?.add('percent', numberFormatters.formatPercent);
  i18next.services.formatter?.add('date', dateFormatters.formatDate);
  i18next.services.formatter?.add('dateTime', dateFormatters.formatDateTime);

  function formatError(error: unknown): string {
    if (error instanceof DomainError) return t(`errors.${error.code}`, { replace: error.parameters });
    return t('common.unexpectedError', { cause: error instanceof Error ? error.message : String(error) });
  }

  return {
    language,
    currencyCode,
    direction: i18next.dir(language),
    t,
    formatError,
    ...numberFormatters,
    ...dateFormatters,
  };
}
