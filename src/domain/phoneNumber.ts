import { normalizeDigits } from './decimalText';

const PHONE_NUMBER_PATTERN = /^[\d\s+().-]+$/;

/** Text up to the first separator that follows seven digits. An earlier separator ends an area code. */
const FIRST_NUMBER_PATTERN = /^(?:\D*\d){7}[^/,;]*/;

/** Returns the `tel:` URL of the first number in phone, or null when phone has no digits. */
export function buildTelephoneUrl(phone: string): string | null {
  if (!/\d/.test(phone)) return null;
  const firstNumber = FIRST_NUMBER_PATTERN.exec(phone)?.[0] ?? phone;
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

/** Reduces a query that is a phone number to its digit groups, because searchText stores only digits. */
export function removePhonePunctuation(query: string): string {
  const text = normalizeDigits(query);
  return PHONE_NUMBER_PATTERN.test(text) ? text.replace(/\D/g, ' ') : text;
}
