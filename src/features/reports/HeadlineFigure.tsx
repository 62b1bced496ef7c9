import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateTextWidthEm } from '@/domain/estimateTextWidthEm';
import { FittedText } from '@/ui/FittedText';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

/** A wider value does not fit a 320-point screen at full size. */
const MAXIMUM_FULL_SIZE_WIDTH_EM = 7;

interface HeadlineFigureProps {
  label: string;
  value: string;
  color?: string;
  /** Shown beside the value. */
  children?: ReactNode;
}

export function HeadlineFigure({ label, value, color, children }: HeadlineFigureProps) {
  const textProps = { 'aria-label': `${label}: ${value}`, color, children: value };
  return (
    <View>
      <Text aria-hidden variant="secondary">
        {label}
      </Text>
      <View style={layoutStyles.wrappingRow}>
        {estimateTextWidthEm(value) > MAXIMUM_FULL_SIZE_WIDTH_EM ? (
          <View style={layoutStyles.fill}>
            <FittedText variant="title" {...textProps} />
          </View>
        ) : (
          <Text variant="amount" style={styles.value} {...textProps} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 36, lineHeight: 52 } });
