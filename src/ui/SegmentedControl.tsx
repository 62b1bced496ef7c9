import { sumBy } from 'es-toolkit/math';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

const CHARACTER_WIDTH = 7.5;
const ICON_AND_PADDING_WIDTH = 36;
const MARGIN_WIDTH = 40;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const estimatedWidth = sumBy(
    options,
    (option) => option.label.length * CHARACTER_WIDTH * fontScale + ICON_AND_PADDING_WIDTH,
  );
  const doIconsFit = estimatedWidth + MARGIN_WIDTH <= width;
  const selectedColor = theme.isDark ? theme.background : theme.surface;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { backgroundColor: theme.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? theme.text : theme.secondaryText;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            {doIconsFit && option.icon && <Icon icon={option.icon} size={18} color={color} />}
            <Text variant="secondary" weight={600} color={color} align="center" style={layoutStyles.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: RADIUS.medium },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderRadius: RADIUS.small,
  },
});
