import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme';

interface StatusMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** A compact state for a list, a section or a sheet: no results, a failure or a completed task. */
export function StatusMessage({ icon, tone = 'neutral', title, message, children }: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 16, paddingVertical: 24 },
  texts: { maxWidth: 320, gap: 4 },
  actions: { alignSelf: 'stretch', gap: 12 },
});
