import { foldSearchText } from '@/domain/searchText';

const ARABIC_ARTICLE_PATTERN = /(^|\s)ال/g;

/** `?` is significant because WooCommerce's `In stock?` is a flag, not a quantity. */
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\d?]/gu;

/** Reduces a column name or a keyword to its letters and digits, without case, accents or Arabic articles. */
export function normalizeLabel(label: string): string {
  return foldSearchText(label).replace(ARABIC_ARTICLE_PATTERN, '$1').replace(IGNORED_CHARACTER_PATTERN, '');
}
