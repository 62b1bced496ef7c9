// Writes currency names and symbols from the Unicode CLDR data in Node. Hermes lacks Intl.DisplayNames.
import { writeFileSync } from 'node:fs';

import { CURRENCY_CODES } from '@/domain/currency';
import { LANGUAGES } from '@/domain/language';

function getSymbol(locale: string, currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).formatToParts(
    1,
  );
  return parts.find((part) => part.type === 'currency')?.value ?? currency;
}

function describeCurrency(code: string) {
  const symbol = getSymbol('en', code, 'narrowSymbol');
  const arabicSymbol = getSymbol('ar', code, 'symbol').replace(/[.\u200f]+$/, '');
  const names = LANGUAGES.map(
    (language) => [language, new Intl.DisplayNames(language, { type: 'currency' }).of(code)] as const,
  );
  return {
    symbol,
    arabicSymbol: /\p{Script=Arabic}/u.test(arabicSymbol) ? arabicSymbol : null,
    ...Object.fromEntries(names),
  };
}

const lines = CURRENCY_CODES.map((code) => `"${code}": ${JSON.stringify(describeCurrency(code))}`);
writeFileSync('src/i18n/currencies.json', `{\n${lines.join(',\n')}\n}\n`);
