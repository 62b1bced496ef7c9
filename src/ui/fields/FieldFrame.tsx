import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../Text';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border, hint and error that all fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  trailing,
  style,
  isFocused = false,
  children,
}: FieldFrameProps) {
  const theme = useTheme();
  const validBorderColor = isFocused ? theme.primary : theme.inputBorder;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="secondary" weight={500}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor: theme.surface, borderColor: error ? theme.tones.red.text : validBorderColor },
        ]}
      >
        {children}
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="secondary" color={theme.tones.red.text}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: 4,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
