import type { BarcodeScanner } from './BarcodeScanner';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DeviceLocale } from './DeviceLocale';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { Links } from './Links';
import type { Notifications } from './Notifications';
import type { Printer } from './Printer';
import type { ProEntitlement } from './ProEntitlement';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { Sound } from './Sound';
import type { SplashScreen } from './SplashScreen';
import type { SqliteDriver } from './SqliteDriver';
import type { WakeLock } from './WakeLock';

/** Every device capability that the app uses. An entry point builds it. */
export interface AppDependencies {
  barcodeScanner: BarcodeScanner;
  clock: Clock;
  crypto: CryptoProvider;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  printer: Printer;
  proEntitlement: ProEntitlement;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sound: Sound;
  splashScreen: SplashScreen;
  sqliteDriver: SqliteDriver;
  wakeLock: WakeLock;
}
