import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';

import type { Language } from '@/domain/language';

export type FontWeight = 400 | 500 | 600;

/** Android needs one family name per weight. */
export const FONT_ASSETS = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Vazirmatn400: Vazirmatn_400Regular,
  Vazirmatn500: Vazirmatn_500Medium,
  Vazirmatn600: Vazirmatn_600SemiBold,
};

/** maximumScale limits the system text size, so that already large text still fits the screen. */
export const TEXT_VARIANTS = {
  amount: { fontSize: 44, lineHeight: 52, weight: 600, maximumScale: 1 },
  title: { fontSize: 28, lineHeight: 34, weight: 600, maximumScale: 1.2 },
  subtitle: { fontSize: 22, lineHeight: 28, weight: 600, maximumScale: 1.5 },
  heading: { fontSize: 17, lineHeight: 22, weight: 600, maximumScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, maximumScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, weight: 400, maximumScale: 2 },
  label: { fontSize: 12, lineHeight: 16, weight: 500, maximumScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFontFamily(language: Language, weight: FontWeight): keyof typeof FONT_ASSETS {
  return language === 'ar' ? `Vazirmatn${weight}` : `Inter${weight}`;
}
