import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { layoutStyles } from '@/ui/layoutStyles';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

interface StepLayoutProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  title: string;
  instructions: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a task that two phones do together. */
export function StepLayout({
  stepNumber,
  stepCount,
  title,
  instructions,
  footer,
  children,
}: StepLayoutProps) {
  const theme = useTheme();
  const { t } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const positionLabel = t('sync.stepPosition', { stepNumber, stepCount });
  useAnnouncement(`${positionLabel}: ${title}`);
  return (
    <>
      <ScrollContent key={stepNumber}>
        <View accessible role="progressbar" aria-label={positionLabel} style={layoutStyles.row}>
          {range(stepCount).map((index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < stepNumber ? theme.primary : theme.mutedPrimary },
              ]}
            />
          ))}
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant={isShortScreen ? 'heading' : 'subtitle'}>
            {title}
          </Text>
          <Text variant={isShortScreen ? 'secondary' : 'body'} color={theme.secondaryText}>
            {instructions}
          </Text>
        </View>
        {children}
      </ScrollContent>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full },
  texts: { gap: 4 },
});
