import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { RADIUS } from './tokens';

export function Card({ style, ...props }: ViewProps) {
  const theme = useTheme();
  return <View style={[styles.card, { backgroundColor: theme.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { padding: 16, borderRadius: RADIUS.medium } });
