import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const theme = useTheme();
  const colors = {
    primary: { fill: theme.primary, text: theme.onPrimary },
    secondary: { fill: theme.fill, text: theme.text },
    danger: theme.tones.red,
    text: { fill: 'transparent', text: theme.primary },
  }[props.disabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor: colors.fill },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={colors.text} />}
      <Text variant="heading" color={colors.text} align="center" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.medium,
  },
  textButton: { minHeight: 48 },
});
