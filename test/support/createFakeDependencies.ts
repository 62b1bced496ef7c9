import type { AppDependencies } from '@/platform/AppDependencies';
import { createFakeBarcodeScanner } from '@dev/fakeBarcodeScanner';
import { createFakeClock } from '@dev/fakeClock';
import { createFakeNotifications } from '@dev/fakeNotifications';
import { createFakeProEntitlement } from '@dev/fakeProEntitlement';
import { createNodeFileSystem } from '@dev/node/createNodeFileSystem';
import { createNodeSqliteDriver } from '@dev/node/createNodeSqliteDriver';
import { nodeCrypto } from '@dev/node/nodeCrypto';

import { TEST_START_TIME } from './createTestContext';

/** Real SQLite and files in dataDirectory; every other capability is a spy with a default result. */
export function createFakeDependencies(dataDirectory: string) {
  const secureItems = new Map<string, string>();
  return {
    barcodeScanner: createFakeBarcodeScanner(),
    clock: createFakeClock(TEST_START_TIME),
    crypto: nodeCrypto,
    deviceLocale: {
      getLanguageCodes: jest.fn(() => ['en']),
      getCurrencyCodes: jest.fn(() => ['USD']),
      getRegionFormat: jest.fn(() => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
        uses24HourClock: true,
      })),
    },
    documentPicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSystem: createNodeFileSystem(dataDirectory),
    haptics: { playFeedback: jest.fn() },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToUrls: jest.fn().mockReturnValue(jest.fn()),
    },
    notifications: createFakeNotifications(),
    printer: {
      renderPdf: jest.fn().mockResolvedValue(new TextEncoder().encode('%PDF-1.4')),
      openPrintDialog: jest.fn().mockResolvedValue(undefined),
    },
    proEntitlement: createFakeProEntitlement(),
    secureStorage: {
      getItem: async (key: string) => secureItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void secureItems.set(key, value),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    sound: { playScanBeep: jest.fn() },
    splashScreen: { hide: jest.fn() },
    sqliteDriver: createNodeSqliteDriver(dataDirectory),
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
  } satisfies AppDependencies;
}
