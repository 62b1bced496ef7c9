import { getCurrencies, getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';

import type { DeviceLocale } from '../DeviceLocale';

/** Expo Go lacks react-native-localize, so only the production entry point imports this adapter. */
export const nativeDeviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  getCurrencyCodes: getCurrencies,
  getRegionFormat: () => ({ ...getNumberFormatSettings(), uses24HourClock: uses24HourClock() }),
};
