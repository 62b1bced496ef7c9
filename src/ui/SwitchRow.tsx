import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { LIGHT_THEME, useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control; the switch only displays its state. */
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
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ true: theme.primary, false: theme.inputBorder }}
            thumbColor={LIGHT_THEME.surface}
          />
        </View>
      }
    />
  );
}
