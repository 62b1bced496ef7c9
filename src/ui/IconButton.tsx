import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  /** `primary` is the square button beside a search field. */
  variant?: 'surface' | 'plain' | 'primary';
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'surface', ...props }: IconButtonProps) {
  const theme = useTheme();
  const isPrimary = variant === 'primary';
  const backgroundColor = { surface: theme.surface, plain: 'transparent', primary: theme.primary }[variant];
  return (
    <Touchable
      hitSlop={2}
      style={[styles.button, isPrimary && styles.primary, { backgroundColor }]}
      {...props}
    >
      <Icon icon={icon} size={isPrimary ? 26 : 22} color={isPrimary ? theme.onPrimary : theme.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  primary: { width: 60, height: 52, borderRadius: RADIUS.medium },
});
