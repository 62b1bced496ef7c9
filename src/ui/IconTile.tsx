import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme, type Tone } from './theme';

const ARABIC_LETTER_PATTERN = /[\u0600-\u06ff]/;

interface IconTileProps {
  tone: Tone;
  icon?: LucideIcon;
  /** Its initials are shown when there is no icon. */
  name?: string;
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word)?.[0] ?? []);
  // Two Arabic initials would join into a word.
  const initialCount = ARABIC_LETTER_PATTERN.test(name) ? 1 : 2;
  return firstLetters.slice(0, initialCount).join('') || [...name].slice(0, 2).join('');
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
