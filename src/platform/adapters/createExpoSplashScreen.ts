import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../SplashScreen';

/** Must run before the first render, which would otherwise hide the splash screen. */
export function createExpoSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
