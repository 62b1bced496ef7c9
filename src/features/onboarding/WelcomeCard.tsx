import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface WelcomeCardProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  color: string;
  backgroundColor: string;
  onPress: () => void;
}

export function WelcomeCard({ icon, title, hint, color, backgroundColor, onPress }: WelcomeCardProps) {
  return (
    <Touchable
      label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.card, { backgroundColor }]}
    >
      <Icon icon={icon} size={28} color={color} />
      <View style={layoutStyles.fill}>
        <Text variant="heading" color={color}>
          {title}
        </Text>
        <Text variant="secondary" color={color}>
          {hint}
        </Text>
      </View>
      <Icon icon={ArrowRight} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
  },
});
