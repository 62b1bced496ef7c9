import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { IconButton } from '@/ui/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/tokens';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title and no way back; `back` and `close` differ only in their icon. */
  headerKind?: 'tab' | 'back' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({ title, headerKind = 'back', actions }: ScreenHeaderProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  if (headerKind === 'tab') {
    return (
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.largeTitle}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton
        icon={headerKind === 'close' ? X : ChevronLeft}
        label={t(`common.${headerKind}`)}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={layoutStyles.fill}
      >
        {title}
      </Text>
      <View style={[layoutStyles.row, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
  largeTitle: { flexGrow: 1 },
  actions: { minWidth: 44 },
});
