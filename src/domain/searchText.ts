import { normalizeDigits } from './decimalText';

/** Combining accents, Arabic vowel and hamza marks, and the tatweel. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const LETTER_VARIANT_PATTERN = /[ıٱىیةک]/g;
const BASE_LETTERS: Record<string, string> = { ı: 'i', ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };

/** Folds case, accents, Turkish i forms, Arabic letter variants and digits. SQLite folds only ASCII. */
export function foldSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the folded words of query. A match contains all of them, in any order. */
export function splitSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}

export function matchesSearchQuery(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  return splitSearchTerms(query).every((term) => foldedText.includes(term));
}
