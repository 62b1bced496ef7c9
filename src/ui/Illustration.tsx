import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Croissant from 'lucide-react-native/icons/croissant';
import Milk from 'lucide-react-native/icons/milk';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';

export type AccentIcons = readonly [LucideIcon, LucideIcon, LucideIcon];

interface IllustrationProps {
  icon: LucideIcon;
  accentIcons?: AccentIcons;
}

export function Illustration({ icon, accentIcons = [Croissant, Milk, Apple] }: IllustrationProps) {
  return (
    <View aria-hidden style={styles.canvas}>
      <IconTile icon={icon} tone="green" size={104} />
      <View style={styles.topLeft}>
        <IconTile icon={accentIcons[0]} tone="yellow" size={54} />
      </View>
      <View style={styles.topRight}>
        <IconTile icon={accentIcons[1]} tone="blue" size={56} />
      </View>
      <View style={styles.bottomRight}>
        <IconTile icon={accentIcons[2]} tone="red" size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 256, height: 168, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 18 },
  topLeft: { position: 'absolute', left: 2, top: 18, transform: [{ rotate: '-12deg' }] },
  topRight: { position: 'absolute', right: 2, top: 4, transform: [{ rotate: '10deg' }] },
  bottomRight: { position: 'absolute', right: 10, bottom: 2, transform: [{ rotate: '-8deg' }] },
});
