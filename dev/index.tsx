import { registerRootComponent } from 'expo';
import { dir as getDirection } from 'i18next';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { selectLanguage } from '@/domain/language';
import { createExpoAdapters } from '@/platform/adapters/createExpoAdapters';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { DevLayout } from './DevLayout';
import { DirectionRoot } from './DirectionRoot';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeProEntitlement } from './fakeProEntitlement';
import { intlDeviceLocale } from './intlDeviceLocale';

const adapters = {
  ...createExpoAdapters(),
  deviceLocale: intlDeviceLocale,
  proEntitlement: createFakeProEntitlement(),
  ...(Platform.OS === 'web' && createBrowserAdapters()),
};
const barcodeScanner = createFakeBarcodeScanner(adapters.barcodeScanner);
const dependencies = { ...adapters, barcodeScanner };

function Layout({ children }: { children: ReactNode }) {
  return <DevLayout barcodeScanner={barcodeScanner}>{children}</DevLayout>;
}

// The failure screens render outside Layout.
const deviceDirection = getDirection(selectLanguage(intlDeviceLocale.getLanguageCodes()));

registerRootComponent(() => (
  <DirectionRoot direction={deviceDirection}>
    <App dependencies={dependencies} Layout={Layout} />
  </DirectionRoot>
));
