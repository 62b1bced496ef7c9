import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';

export function ReportsScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('common.tabs.Reports')} headerKind="tab">
      {null}
    </Screen>
  );
}
