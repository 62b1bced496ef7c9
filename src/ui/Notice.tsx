import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useTheme, type Tone } from './theme';
import { RADIUS } from './tokens';
import { useTextFlexBasis } from './useTextFlexBasis';

/** The action moves below a longer message. */
const MAXIMUM_INLINE_MESSAGE_LENGTH = 50;

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  green: CircleCheck,
  yellow: TriangleAlert,
  red: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ tone, message, action }: NoticeProps) {
  const colors = useTheme().tones[tone];
  const flexBasis = useTextFlexBasis();
  return (
    <View style={[styles.notice, { backgroundColor: colors.fill }]}>
      <Icon icon={TONE_ICONS[tone] ?? Info} size={20} color={colors.text} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <Text
          role={tone === 'red' ? 'alert' : undefined}
          variant="secondary"
          weight={500}
          color={colors.text}
          style={[
            styles.message,
            { flexBasis: message.length > MAXIMUM_INLINE_MESSAGE_LENGTH ? '100%' : flexBasis },
          ]}
        >
          {message}
        </Text>
        {action && <Chip {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
