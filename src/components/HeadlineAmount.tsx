import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';

interface HeadlineAmountProps {
  label: string;
  value: string;
  valueColor?: string;
  caption?: string;
  /** A badge below the amount. */
  children?: ReactNode;
}

/** The one large figure at the top of a screen or a sheet. */
export function HeadlineAmount({ label, value, valueColor, caption, children }: HeadlineAmountProps) {
  return (
    <View style={styles.container}>
      <View accessible aria-label={`${label}: ${value}`}>
        <Text variant="secondary" align="center">
          {label}
        </Text>
        <FittedText variant="amount" align="center" color={valueColor}>
          {value}
        </FittedText>
      </View>
      {Boolean(caption) && (
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      )}
      {Boolean(children) && <View style={styles.badge}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 4 },
  badge: { alignSelf: 'center', paddingTop: 4, paddingBottom: 8 },
});
