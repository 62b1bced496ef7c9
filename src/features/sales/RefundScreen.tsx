import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PendingScreen } from '@/components/screen/PendingScreen';
import { useLocalization } from '@/i18n/useLocalization';
import { getSaleDetail } from '@/services/sales/getSaleDetail';

import { RefundForm } from './RefundForm';

export function RefundScreen({ route }: ScreenProps<'Refund'>) {
  const { t } = useLocalization();
  const saleQuery = useServiceQuery(getSaleDetail, { saleId: route.params.saleId });
  if (saleQuery.data) return <RefundForm sale={saleQuery.data} />;
  return <PendingScreen title={t('common.documentTypes.refund')} headerKind="close" query={saleQuery} />;
}
