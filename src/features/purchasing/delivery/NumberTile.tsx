import { StyleSheet } from 'react-native';

import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface NumberTileProps {
  label: string;
  valueText: string;
  isActive: boolean;
  onPress: () => void;
}

/** One of several numbers that share a keypad. Two tiles fill a wrapping row. */
export function NumberTile({ label, valueText, isActive, onPress }: NumberTileProps) {
  const theme = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={`${label}, ${valueText}`}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: theme.surface, borderColor: isActive ? theme.primary : theme.surface },
      ]}
    >
      <Text variant="label" color={isActive ? theme.primary : undefined}>
        {label}
      </Text>
      <FittedText variant="subtitle">{valueText}</FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADIUS.medium,
  },
});
