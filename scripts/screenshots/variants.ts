import type { Language } from '@/domain/language';

export interface Variant {
  name: string;
  language: Language;
  locale: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const VARIANTS: Variant[] = [
  { name: 'en', language: 'en', locale: 'en-GB', colorScheme: 'light', viewport: PHONE },
  {
    name: 'dark',
    language: 'en',
    locale: 'en-GB',
    colorScheme: 'dark',
    viewport: { width: 430, height: 932 },
  },
  {
    name: 'ar',
    language: 'ar',
    locale: 'ar-KW',
    colorScheme: 'light',
    viewport: { width: 360, height: 740 },
  },
  { name: 'tr', language: 'tr', locale: 'tr-TR', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'es', language: 'es', locale: 'es-ES', colorScheme: 'light', viewport: SMALL_PHONE },
  {
    name: 'tablet',
    language: 'en',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: { width: 1024, height: 768 },
  },
];
