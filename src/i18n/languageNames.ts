import type { Language } from '@/domain/language';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  es: 'Español',
  ar: 'العربية',
};
