import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { useTheme } from './theme';

const DIRECTIONAL_ICONS = new Set<LucideIcon>([ArrowRight, ChevronLeft, ChevronRight]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

/** A decorative icon. Arrows and chevrons are mirrored in a right-to-left layout. */
export function Icon({ icon: Glyph, size = 22, color }: IconProps) {
  const theme = useTheme();
  const { direction } = useLocalization();
  return (
    <View aria-hidden style={direction === 'rtl' && DIRECTIONAL_ICONS.has(Glyph) && styles.mirrored}>
      <Glyph size={size} color={color ?? theme.text} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
