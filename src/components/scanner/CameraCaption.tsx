import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { DARK_THEME, LIGHT_THEME } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const APPEARANCES = {
  hint: { icon: null, fill: DARK_THEME.backdrop, text: DARK_THEME.text },
  success: { icon: Check, fill: LIGHT_THEME.surface, text: LIGHT_THEME.text },
  warning: { icon: TriangleAlert, ...LIGHT_THEME.tones.yellow },
};

export interface CameraCaptionProps {
  kind: keyof typeof APPEARANCES;
  message: string;
}

export function CameraCaption({ kind, message }: CameraCaptionProps) {
  const { icon, fill, text } = APPEARANCES[kind];
  return (
    <View style={[styles.caption, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={16} color={text} />}
      <Text
        variant="secondary"
        weight={500}
        color={text}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={layoutStyles.shrink}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: RADIUS.medium,
  },
});
