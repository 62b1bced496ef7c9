import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useTheme, type Tone } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Set on a filter; omitted on a plain action. */
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Tells a screen reader what a press does, when label does not. */
  hint?: string;
  badge?: { label: string; tone: Tone };
  /** Matches the height of an IconButton, for headers. */
  isLarge?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, hint, badge, isLarge = false }: ChipProps) {
  const theme = useTheme();
  const color = isSelected ? theme.background : theme.text;
  return (
    <Touchable
      label={badge ? `${label} ${badge.label}` : label}
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      hitSlop={{ top: 6, bottom: 6 }}
      style={[
        styles.chip,
        isLarge && styles.large,
        { backgroundColor: isSelected ? theme.text : theme.surface },
      ]}
    >
      {icon && <Icon icon={icon} size={17} color={color} />}
      <Text variant="secondary" weight={500} color={color} numberOfLines={2} style={layoutStyles.shrink}>
        {label}
      </Text>
      {badge && <Badge {...badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 48,
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.large,
  },
  large: { minHeight: 44 },
});
