import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control. The switch is drawn, so that it follows the app's direction, not the phone's. */
export function SwitchRow({ title, subtitle, leading, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      leading={leading}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            { backgroundColor: value ? theme.primary : theme.inputBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: theme.surface }]}>
            {value && <Icon icon={Check} size={16} color={theme.primary} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
