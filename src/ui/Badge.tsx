import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme, type Tone } from './theme';
import { RADIUS } from './tokens';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const colors = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <Text variant="label" weight={600} color={colors.text} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.small },
});
