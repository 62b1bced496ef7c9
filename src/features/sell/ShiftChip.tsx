import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Below this width, only the time fits beside the title. */
const FULL_LABEL_WIDTH = 360;

export function ShiftChip({ openedAt, onPress }: { openedAt: number; onPress: () => void }) {
  const theme = useTheme();
  const { t, formatTime } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const time = formatTime(openedAt);
  const label = t('sell.shiftSince', { time });
  return (
    <Touchable
      label={label}
      hitSlop={2}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: theme.surface }]}
    >
      <View style={[styles.indicator, { backgroundColor: theme.primary }]} />
      <Text
        variant="secondary"
        weight={500}
        color={theme.text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {width / fontScale < FULL_LABEL_WIDTH ? time : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
  },
  indicator: { width: 8, height: 8, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
});
