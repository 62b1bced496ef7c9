import '@shopify/flash-list/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// These view libraries have native code; each ships its own Jest implementation.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, Jest transforms the lazily loaded React Native modules during the first render.
configure({ asyncUtilTimeout: 60_000 });

// The query cache's five-minute eviction timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// Queries on the real database resolve at any time, so tests wait with findBy instead of wrapping them in act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
