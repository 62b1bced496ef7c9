import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '@/ui/layoutStyles';

const MAXIMUM_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Buttons of equal width, side by side. They stack at large text sizes, where their words would break. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAXIMUM_SIDE_BY_SIDE_FONT_SCALE) return <View style={styles.stack}>{children}</View>;

  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={layoutStyles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={layoutStyles.fill}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 8 } });
