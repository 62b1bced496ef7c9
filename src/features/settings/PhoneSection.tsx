import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { useSession } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { LanguageSheet } from '@/components/LanguageSheet';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocalization } from '@/i18n/useLocalization';
import { THEME_PREFERENCES, updatePreferences } from '@/services/session/preferences';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

export function PhoneSection() {
  const { t, language } = useLocalization();
  const navigation = useNavigation();
  const { preferences } = useSession();
  const savePreferences = useCommand(updatePreferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionTitle title={t('settings.sections.phone')} />
      <RowGroup>
        <NavigationRow
          icon={Languages}
          tone="blue"
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <NavigationRow
          icon={SunMoon}
          tone="purple"
          title={t('settings.theme')}
          detail={t(`settings.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <NavigationRow
          icon={Bell}
          tone="red"
          title={t('settings.alerts')}
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <NavigationRow
          icon={Info}
          tone="neutral"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('settings.theme')}
          options={THEME_PREFERENCES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
