import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createExpoAdapters } from '@/platform/adapters/createExpoAdapters';
import { createLicenseEntitlement } from '@/platform/adapters/createLicenseEntitlement';
import { nativeDeviceLocale } from '@/platform/adapters/nativeDeviceLocale';

import publisher from './publisher.json';

const adapters = createExpoAdapters();
const dependencies = {
  ...adapters,
  deviceLocale: nativeDeviceLocale,
  proEntitlement: createLicenseEntitlement(publisher, adapters.links),
};

registerRootComponent(() => createElement(App, { dependencies }));
