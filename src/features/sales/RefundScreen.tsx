import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { getSaleDetail } from '@/services/sales/getSaleDetail';

import { RefundForm } from './RefundForm';

export function RefundScreen({ route }: ScreenProps<'Refund'>) {
  const { t } = useLocalization();
  const saleQuery = useServiceQuery(getSaleDetail, { saleId: route.params.saleId });
  if (saleQuery.data) return <RefundForm sale={saleQuery.data} />;
  return (
    <Screen title={t('common.documentTypes.refund')} headerKind="close">
      <QueryView query={saleQuery}>{() => null}</QueryView>
    </Screen>
  );
}
