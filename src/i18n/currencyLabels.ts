import { upperFirst } from 'es-toolkit/string';

import type { CurrencyCode } from '@/domain/currency';
import type { Language } from '@/domain/language';

import currencies from './currencies.json';

export function getCurrencyName(currencyCode: CurrencyCode, language: Language): string {
  return upperFirst(currencies[currencyCode][language]);
}

export function getCurrencySymbol(currencyCode: CurrencyCode, language: Language): string {
  const { symbol, arabicSymbol } = currencies[currencyCode];
  return language === 'ar' ? (arabicSymbol ?? symbol) : symbol;
}
