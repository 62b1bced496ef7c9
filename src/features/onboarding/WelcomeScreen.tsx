import Languages from 'lucide-react-native/icons/languages';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageSheet } from '@/components/LanguageSheet';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { WelcomeCard } from './WelcomeCard';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const theme = useTheme();
  const { t, language } = useLocalization();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.header}>
          <Chip
            isLarge
            icon={Languages}
            label={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </View>
        <View style={styles.introduction}>
          <WelcomeIllustration />
          <View style={styles.texts}>
            <Text role="heading" variant="title" align="center">
              {t('settings.welcome.title')}
            </Text>
            <Text color={theme.secondaryText} align="center">
              {t('settings.welcome.message')}
            </Text>
          </View>
        </View>
        <WelcomeCard
          icon={Store}
          title={t('settings.createBusiness')}
          hint={t('settings.welcome.createHint')}
          color={theme.onPrimary}
          backgroundColor={theme.primary}
          onPress={() => navigation.navigate('CreateBusiness')}
        />
        <WelcomeCard
          icon={QrCode}
          title={t('settings.welcome.join')}
          hint={t('settings.welcome.joinHint')}
          color={theme.onInvitation}
          backgroundColor={theme.invitation}
          onPress={() => navigation.navigate('JoinBusiness')}
        />
        <Touchable
          role="link"
          label={t('settings.welcome.restore')}
          onPress={() => navigation.navigate('RecoveryGuide')}
          style={styles.restoreLink}
        >
          <Text color={theme.secondaryText} align="center">
            {t('settings.welcome.restorePrompt')}{' '}
            <Text weight={600} color={theme.primary}>
              {t('settings.welcome.restore')}
            </Text>
          </Text>
        </Touchable>
      </ScrollContent>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingTop: 8 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
  texts: { gap: 8 },
  restoreLink: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
