import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Illustration, type AccentIcons } from './Illustration';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';
import { useTheme } from './theme';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  icon: LucideIcon;
  accentIcons?: AccentIcons;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** The first-use or locked state of a whole screen. Inside a list or a sheet, use StatusMessage. */
export function EmptyState({ icon, accentIcons, title, message, children }: EmptyStateProps) {
  const theme = useTheme();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ScrollContent>
      <View style={styles.container}>
        {isShortScreen || isNarrowScreen ? (
          <IconTile icon={icon} tone="green" size={72} />
        ) : (
          <Illustration icon={icon} accentIcons={accentIcons} />
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <Text color={theme.secondaryText} align="center">
            {message}
          </Text>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
  texts: { maxWidth: 340, gap: 8, paddingHorizontal: 8 },
  actions: { alignSelf: 'stretch', gap: 12 },
});
