import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { RADIUS } from './tokens';

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const theme = useTheme();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: theme.fill }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color ?? theme.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.full } });
