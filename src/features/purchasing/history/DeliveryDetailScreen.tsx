import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ProductIcon } from '@/components/product/ProductIcon';
import { Screen } from '@/components/screen/Screen';
import { scaleAmount } from '@/domain/money';
import { ONE_UNIT } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import { getDeliveryDetail, type DeliveryDetail } from '@/services/deliveries/deliveryHistory';
import { CardList } from '@/ui/CardList';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { ValueRow } from '@/ui/ValueRow';

import { DeliveryTotal } from '../DeliveryTotal';
import { formatDeliveryLine } from '../formatDeliveryLine';

function DeliveryHeader({ delivery }: { delivery: DeliveryDetail }) {
  const { t, formatDateTime } = useLocalization();
  return (
    <>
      <DeliveryTotal delivery={delivery} />
      <RowGroup>
        <ValueRow label={t('purchasing.history.date')} value={formatDateTime(delivery.occurredAt)} />
        {delivery.supplierName !== null && (
          <ValueRow label={t('customers.supplier.label')} value={delivery.supplierName} />
        )}
        <ValueRow label={t('common.paymentMethod')} value={t(`purchasing.methods.${delivery.method}`)} />
        {delivery.note !== '' && <ValueRow label={t('common.note')} value={delivery.note} />}
      </RowGroup>
      <SectionTitle title={t('common.itemCount', { count: delivery.lineCount })} />
    </>
  );
}

function RecordedLineRow({ line }: { line: DeliveryDetail['lines'][number] }) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const unitCost = scaleAmount(line.netAmount, ONE_UNIT, line.quantity);
  return (
    <ListRow
      leading={<ProductIcon product={line} />}
      title={line.name}
      subtitle={formatDeliveryLine(localization, { ...line, quantity: Math.abs(line.quantity), unitCost })}
      value={formatMoney(Math.abs(line.netAmount))}
      detail={line.vatAmount === 0 ? '' : t('purchasing.history.addedVat', { rate: line.vatRateBasisPoints })}
    />
  );
}

export function DeliveryDetailScreen({ route }: ScreenProps<'DeliveryDetail'>) {
  const { t } = useLocalization();
  const deliveryQuery = useServiceQuery(getDeliveryDetail, route.params);
  return (
    <Screen title={deliveryQuery.data ? t(`common.documentTypes.${deliveryQuery.data.type}`) : ''}>
      <QueryView query={deliveryQuery}>
        {(delivery) => (
          <CardList
            rows={delivery.lines}
            getRowKey={(line) => String(line.lineNumber)}
            header={<DeliveryHeader delivery={delivery} />}
            renderRow={(line) => <RecordedLineRow line={line} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
