import type { DeviceLocale } from '@/platform/DeviceLocale';

/** Stands in for react-native-localize, which Expo Go lacks. Intl does not know the region's currency. */
export const intlDeviceLocale: DeviceLocale = {
  getLanguageCodes: () => [new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2)],
  getCurrencyCodes: () => ['EUR'],
  getRegionFormat() {
    const [groupingSeparator = ',', decimalSeparator = '.'] = (12345.6)
      .toLocaleString()
      .replace(/\p{Nd}/gu, '');
    const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return { groupingSeparator, decimalSeparator, uses24HourClock: !hour12 };
  },
};
