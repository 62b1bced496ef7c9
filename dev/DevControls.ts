import type { CurrencyCode } from '@/domain/currency';
import type { Language } from '@/domain/language';
import type { AppDependencies } from '@/platform/AppDependencies';

import type { FakeBarcodeScanner } from './fakeBarcodeScanner';

export interface DemoShopOptions {
  language: Language;
  currencyCode: CurrencyCode;
  /** False creates only the business. */
  hasHistory: boolean;
}

/** What browser tests and the screenshot script call, as `globalThis.devControls`. */
export interface DevControls {
  dependencies: AppDependencies & { barcodeScanner: FakeBarcodeScanner };
  loadDemoShop: (options: DemoShopOptions) => Promise<void>;
  /** Overwrites a device-local value such as `isPro` or `isStaffModeActive`. */
  setLocalValue: (key: string, value: unknown) => Promise<void>;
  restartApp: () => void;
}

declare global {
  var devControls: DevControls | undefined;
}
