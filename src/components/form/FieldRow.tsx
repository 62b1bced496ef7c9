import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/ui/layoutStyles';
import { useIsNarrowScreen } from '@/ui/useIsNarrowScreen';

/** Places fields side by side, or below each other on a narrow screen or at a large text size. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isNarrowScreen = useIsNarrowScreen();
  if (isNarrowScreen) return children;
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
