import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { HeadlineAmount } from '@/components/HeadlineAmount';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import type { Localization } from '@/i18n/createLocalization';
import { useLocalization } from '@/i18n/useLocalization';
import { formatReceiptTitle } from '@/services/receipts/saleRows';
import { getSaleDetail, type SaleDetail } from '@/services/sales/getSaleDetail';
import { Notice } from '@/ui/Notice';
import { ScrollContent } from '@/ui/ScrollContent';

import { ReversalBadge } from './ReversalBadge';
import { SaleActions } from './SaleActions';
import { SaleAmounts } from './SaleAmounts';
import { SaleLinks } from './SaleLinks';
import { VoidSaleButton } from './VoidSaleButton';

function formatTitle({ type, receiptNumber }: SaleDetail, localization: Localization): string {
  return type === 'sale'
    ? formatReceiptTitle(receiptNumber, localization)
    : localization.t(`common.documentTypes.${type}`);
}

export function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>) {
  const localization = useLocalization();
  const saleQuery = useServiceQuery(getSaleDetail, { saleId: route.params.saleId });
  return (
    <Screen title={saleQuery.data ? formatTitle(saleQuery.data, localization) : ''}>
      <QueryView query={saleQuery}>
        {(sale) => (
          <>
            <ScrollContent>
              <HeadlineAmount
                label={localization.formatRelativeDateTime(sale.occurredAt)}
                value={localization.formatMoney(sale.paidTotal)}
              >
                {sale.reversalStatus && <ReversalBadge status={sale.reversalStatus} />}
              </HeadlineAmount>
              {sale.note !== '' && <Notice tone="neutral" message={sale.note} />}
              <SaleLinks sale={sale} />
              <SaleAmounts sale={sale} />
              {sale.canVoid && <VoidSaleButton sale={sale} />}
            </ScrollContent>
            <SaleActions sale={sale} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
