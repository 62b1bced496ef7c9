import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A radio button that shows an icon or a color, with an outline while it is selected. */
export function OptionTile({ isSelected, ...props }: OptionTileProps) {
  const theme = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, { borderColor: isSelected ? theme.text : 'transparent' }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tile: { padding: 2, borderWidth: 2, borderRadius: RADIUS.medium } });
