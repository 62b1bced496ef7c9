import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';

export function CustomersScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('common.tabs.Customers')} headerKind="tab">
      {null}
    </Screen>
  );
}
