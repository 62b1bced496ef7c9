import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useAsyncAction } from './useAsyncAction';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** The translated accessibility label. */
  label: string;
  /** May be async: repeated presses are ignored while it runs, and its error is shown to the user. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({ label, onPress, style, disabled, ...props }: TouchableProps) {
  const { runAction, isPending } = useAsyncAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => runAction()}
      style={({ pressed }) => [style, (pressed || isPending) && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.5 } });
