import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '@/ui/layoutStyles';

const MAXIMUM_COLUMN_FONT_SCALE = 1.3;

/** Places fields side by side, or below each other at a large text size. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAXIMUM_COLUMN_FONT_SCALE) return children;
  return (
    <View style={layoutStyles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={layoutStyles.fill}>
            {field}
          </View>
        ))}
    </View>
  );
}
