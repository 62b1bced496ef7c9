import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';

export function StockScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('common.tabs.Stock')} headerKind="tab">
      {null}
    </Screen>
  );
}
