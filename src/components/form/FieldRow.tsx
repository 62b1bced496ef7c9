import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layoutStyles } from '@/ui/layoutStyles';

const MINIMUM_TWO_COLUMN_WIDTH = 340;

/** Places fields side by side, or below each other on a narrow screen or at a large text size. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MINIMUM_TWO_COLUMN_WIDTH) return children;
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
