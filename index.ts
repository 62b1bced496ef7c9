import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createExpoAdapters } from '@/platform/adapters/createExpoAdapters';
import { nativeDeviceLocale } from '@/platform/adapters/nativeDeviceLocale';

const dependencies = { ...createExpoAdapters(), deviceLocale: nativeDeviceLocale };

registerRootComponent(() => createElement(App, { dependencies }));
