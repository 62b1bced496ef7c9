import { Linking } from 'react-native';

import type { Links } from '../Links';

export const nativeLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
