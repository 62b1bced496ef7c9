import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, type TextProps } from './Text';
import { TEXT_VARIANTS, type TextVariant } from './typography';

const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

function estimateWidthEm(text: string): number {
  const visibleText = text.replace(/[\u2066\u2069]/g, '');
  const separatorCount = visibleText.match(/[.,\s]/g)?.length ?? 0;
  return (visibleText.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

/** A figure that spans its parent's width and shrinks to fit it, so that an amount is never truncated. */
export function FittedText({
  children,
  variant,
  ...props
}: TextProps & { children: string; variant: TextVariant }) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { fontSize, maximumScale } = TEXT_VARIANTS[variant];
  const fittingSize = availableWidth / estimateWidthEm(children) / Math.min(fontScale, maximumScale);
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
