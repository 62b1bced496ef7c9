import { getCurrencyExponent, type CurrencyCode } from '@/domain/currency';
import { formatDecimalText, trimFractionZeros } from '@/domain/decimalText';
import type { Language } from '@/domain/language';
import type { Money } from '@/domain/money';
import { QUANTITY_EXPONENT, type Quantity, type Unit } from '@/domain/quantity';
import type { RegionFormat } from '@/domain/RegionFormat';
import { PERCENT_EXPONENT } from '@/domain/vat';

import { getCurrencySymbol } from './currencyLabels';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '−';
const ARABIC_UNIT_SYMBOLS = { kg: 'كغ', l: 'لتر' };

/** Keeps the character order of a number, barcode or phone number inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Intl.NumberFormat is not used: its output differs between iOS and Android, and so do its exponents. */
export function createNumberFormatters(language: Language, currencyCode: CurrencyCode, region: RegionFormat) {
  // Digits are always ASCII, so the Arabic separators are replaced with their Latin equivalents.
  const decimalSeparator = region.decimalSeparator.replace('٫', '.');
  const groupingSeparator = region.groupingSeparator.replace('٬', ',');
  const currencyExponent = getCurrencyExponent(currencyCode);
  const currencySymbol = getCurrencySymbol(currencyCode, language);

  const isolateNumber = (text: string) => (language === 'ar' ? isolateLeftToRight(text) : text);
  const addPlusSign = (decimalText: string) =>
    /^[^-]*[1-9]/.test(decimalText) ? `+${decimalText}` : decimalText;
  const formatTrimmedText = (value: number, exponent: number) =>
    trimFractionZeros(formatDecimalText(value, exponent));

  function localizeSeparators(decimalText: string): string {
    const [integerPart = '', ...fractionPart] = decimalText.replace('-', MINUS_SIGN).split('.');
    return [integerPart.replace(/(\d)(?=(\d{3})+$)/g, `$1${groupingSeparator}`), ...fractionPart].join(
      decimalSeparator,
    );
  }

  /** Formats ASCII decimal text, which may be incomplete as it is while being typed: `1234.`. */
  function formatNumberText(decimalText: string): string {
    return isolateNumber(localizeSeparators(decimalText));
  }

  function formatMoneyText(decimalText: string): string {
    const isSymbolLast =
      /[\u0600-\u06ff]/.test(currencySymbol) || (language === 'es' && currencyCode === 'EUR');
    if (isSymbolLast) return `${formatNumberText(decimalText)}${NO_BREAK_SPACE}${currencySymbol}`;
    const prefix = /\p{L}$/u.test(currencySymbol) ? currencySymbol + NO_BREAK_SPACE : currencySymbol;
    return isolateNumber(localizeSeparators(decimalText).replace(/\d/, (firstDigit) => prefix + firstDigit));
  }

  function formatUnit(unit: Exclude<Unit, 'piece'>): string {
    return language === 'ar' ? ARABIC_UNIT_SYMBOLS[unit] : unit.replace('l', 'L');
  }

  function formatQuantityText(decimalText: string, unit: Unit): string {
    const numberText = formatNumberText(decimalText);
    return unit === 'piece' ? numberText : `${numberText}${NO_BREAK_SPACE}${formatUnit(unit)}`;
  }

  function formatPercentText(decimalText: string): string {
    const numberText = localizeSeparators(decimalText);
    return isolateNumber(language === 'tr' ? numberText.replace(/\d/, '%$&') : `${numberText}%`);
  }

  const formatMoney = (amount: Money) => formatMoneyText(formatDecimalText(amount, currencyExponent));

  return {
    decimalSeparator,
    currencyExponent,
    formatNumberText,
    formatMoneyText,
    formatQuantityText,
    formatPercentText,
    formatMoney,
    formatSignedMoney: (amount: Money) =>
      formatMoneyText(addPlusSign(formatDecimalText(amount, currencyExponent))),
    /** Omits a fraction of zeros: `€20`, but `€20.50`. */
    formatShortMoney: (amount: Money) =>
      formatMoneyText(formatDecimalText(amount, currencyExponent).replace(/\.0+$/, '')),
    formatUnitPrice: (price: Money, unit: Unit) =>
      unit === 'piece' ? formatMoney(price) : `${formatMoney(price)} /${NO_BREAK_SPACE}${formatUnit(unit)}`,
    formatQuantity: (quantity: Quantity, unit: Unit) =>
      formatQuantityText(formatTrimmedText(quantity, QUANTITY_EXPONENT), unit),
    formatSignedQuantity: (quantity: Quantity, unit: Unit) =>
      formatQuantityText(addPlusSign(formatTrimmedText(quantity, QUANTITY_EXPONENT)), unit),
    formatPercent: (basisPoints: number) =>
      formatPercentText(formatTrimmedText(basisPoints, PERCENT_EXPONENT)),
    formatInteger: (value: number) => formatNumberText(String(value)),
  };
}
