import type { RegionFormat } from '@/domain/RegionFormat';

export interface DeviceLocale {
  /** Returns bare language codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  /** Returns ISO 4217 codes in the user's order of preference. */
  getCurrencyCodes: () => string[];
  getRegionFormat: () => RegionFormat;
}
