import { LANGUAGES } from '@/domain/language';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocalization } from '@/i18n/useLocalization';
import { updatePreferences } from '@/services/session/preferences';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

import { useCommand } from './data/useCommand';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t, language: currentLanguage } = useLocalization();
  const savePreferences = useCommand(updatePreferences);
  return (
    <OptionSheet
      title={t('settings.language')}
      options={OPTIONS}
      value={currentLanguage}
      onChange={(language) => savePreferences({ language })}
      onClose={onClose}
    />
  );
}
