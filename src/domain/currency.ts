import currencyExponents from './currencyExponents.json';

/** An active ISO 4217 code. */
export type CurrencyCode = keyof typeof currencyExponents;

export const CURRENCY_CODES = Object.keys(currencyExponents) as CurrencyCode[];

/** ISO 4217 also lists these funds and accounting units, in which no shop is paid. */
export const FUND_CODES: CurrencyCode[] = [
  'BOV',
  'CHE',
  'CHW',
  'CLF',
  'COU',
  'MXV',
  'USN',
  'UYI',
  'UYW',
  'XAD',
];

/** Currencies in which a small shop's drawer or debts can exceed seven integer digits. */
const HIGH_DENOMINATION_CODES = new Set(
  'AOA ARS BIF CDF CLP COP GNF IDR IQD IRR KHR KRW LAK LBP MGA MMK MNT MWK NGN PYG RWF SDG SOS SSP SYP TZS UGX UZS VES VND'.split(
    ' ',
  ),
);

function isCurrencyCode(code: string): code is CurrencyCode {
  return Object.hasOwn(currencyExponents, code);
}

/** Returns the first active currency among the device's currencyCodes, or USD. */
export function selectCurrency(currencyCodes: readonly string[]): CurrencyCode {
  return currencyCodes.find(isCurrencyCode) ?? 'USD';
}

/** Returns the ISO 4217 exponent. `Intl` disagrees with the standard on IQD, COP and others. */
export function getCurrencyExponent(currencyCode: CurrencyCode): number {
  return currencyExponents[currencyCode];
}

/** Returns the greatest amount that a field accepts. Seven integer digits exclude a scanned EAN-8. */
export function getMaximumTypedAmount(currencyCode: CurrencyCode): number {
  const integerDigitCount = HIGH_DENOMINATION_CODES.has(currencyCode) ? 10 : 7;
  return 10 ** (integerDigitCount + getCurrencyExponent(currencyCode)) - 1;
}

/** Returns the usual cash rounding steps in minor units, starting with 1, which disables rounding. */
export function listCashRoundingSteps(currencyCode: CurrencyCode): number[] {
  const scale = HIGH_DENOMINATION_CODES.has(currencyCode) ? 10 ** getCurrencyExponent(currencyCode) : 1;
  return [1, ...[5, 10, 25, 50, 100, 250, 500, 1000].map((step) => step * scale)];
}
