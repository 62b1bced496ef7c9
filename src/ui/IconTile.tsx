import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme, type Tone } from './theme';

const ZERO_WIDTH_NON_JOINER = '\u200c';

interface IconTileProps {
  tone: Tone;
  icon?: LucideIcon;
  /** Its initials are shown when there is no icon. */
  name?: string;
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word)?.[0] ?? []);
  // The non-joiner keeps two Arabic initials from forming a word.
  return firstLetters.slice(0, 2).join(ZERO_WIDTH_NON_JOINER) || [...name].slice(0, 2).join('');
}

export function IconTile({ tone, icon, name = '', size = 44 }: IconTileProps) {
  const colors = useTheme().tones[tone];
  const { language } = useLocalization();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors.fill },
      ]}
    >
      {icon ? (
        <Icon icon={icon} size={size * 0.52} color={colors.text} />
      ) : (
        <Text weight={600} color={colors.text} allowFontScaling={false}>
          {getInitials(name).toLocaleUpperCase(language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
