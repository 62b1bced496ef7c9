import { createContext, use } from 'react';

import type { Localization } from './createLocalization';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationContext provider');
  return localization;
}
