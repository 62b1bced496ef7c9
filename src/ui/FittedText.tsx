import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateTextWidthEm } from '@/domain/estimateTextWidthEm';

import { Text, type TextProps } from './Text';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** A figure that spans its parent's width and shrinks to fit it, so that an amount is never truncated. */
export function FittedText({
  children,
  variant,
  ...props
}: TextProps & { children: string; variant: TextVariant }) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { fontSize, maximumScale } = TEXT_VARIANTS[variant];
  const fittingSize = availableWidth / estimateTextWidthEm(children) / Math.min(fontScale, maximumScale);
  return (
    <View style={styles.container} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        style={fittingSize > 0 && fittingSize < fontSize && { fontSize: Math.floor(fittingSize) }}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
