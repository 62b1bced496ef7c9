import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';

export function SellScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('common.tabs.Sell')} headerKind="tab">
      {null}
    </Screen>
  );
}
