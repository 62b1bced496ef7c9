export const LANGUAGES = ['tr', 'en', 'es', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the device's languageCodes, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}
