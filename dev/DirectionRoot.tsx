import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { layoutStyles } from '@/ui/layoutStyles';

/** react-native-web resolves start and end styles from the dir attribute, not from the direction style. */
export function DirectionRoot({ direction, children }: { direction: 'ltr' | 'rtl'; children: ReactNode }) {
  return (
    <View style={layoutStyles.fill} {...(Platform.OS === 'web' && { dir: direction })}>
      {children}
    </View>
  );
}
