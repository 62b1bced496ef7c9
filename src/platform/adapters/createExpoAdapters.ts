import type { AppDependencies } from '../AppDependencies';
import { createExpoSplashScreen } from './createExpoSplashScreen';
import { expoBarcodeScanner } from './expoBarcodeScanner';
import { expoCrypto } from './expoCrypto';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoFileSystem } from './expoFileSystem';
import { expoHaptics } from './expoHaptics';
import { expoNotifications } from './expoNotifications';
import { expoPrinter } from './expoPrinter';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import { expoSound } from './expoSound';
import { expoSqliteDriver } from './expoSqliteDriver';
import { expoWakeLock } from './expoWakeLock';
import { nativeLinks } from './nativeLinks';
import { systemClock } from './systemClock';

/** Returns the real adapters that run both in a release build and in Expo Go. */
export function createExpoAdapters() {
  return {
    barcodeScanner: expoBarcodeScanner,
    clock: systemClock,
    crypto: expoCrypto,
    documentPicker: expoDocumentPicker,
    fileSystem: expoFileSystem,
    haptics: expoHaptics,
    links: nativeLinks,
    notifications: expoNotifications,
    printer: expoPrinter,
    secureStorage: expoSecureStorage,
    sharing: expoSharing,
    sound: expoSound,
    splashScreen: createExpoSplashScreen(),
    sqliteDriver: expoSqliteDriver,
    wakeLock: expoWakeLock,
  } satisfies Partial<AppDependencies>;
}
