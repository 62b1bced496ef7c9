import Truck from 'lucide-react-native/icons/truck';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { listDeliveries } from '@/services/deliveries/deliveryHistory';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { DeliveryRow } from './DeliveryRow';

export function DeliveriesScreen({ navigation, route }: ScreenProps<'Deliveries'>) {
  const { t, formatRelativeDate } = useLocalization();
  const deliveries = usePagedQuery(listDeliveries, { supplierId: route.params?.supplierId });
  const receiveButton = (
    <Button
      label={t('purchasing.delivery.title')}
      onPress={() => navigation.navigate('ReceiveDelivery', route.params)}
    />
  );

  return (
    <Screen title={t('purchasing.history.title')}>
      {deliveries.data?.length === 0 ? (
        <EmptyState
          icon={Truck}
          title={t('purchasing.history.emptyTitle')}
          message={t('purchasing.history.emptyMessage')}
        >
          {receiveButton}
        </EmptyState>
      ) : (
        <>
          <PagedList
            query={deliveries}
            getRowKey={(delivery) => delivery.documentId}
            getSectionTitle={(delivery) => formatRelativeDate(delivery.occurredAt)}
            renderRow={(delivery) => (
              <DeliveryRow
                delivery={delivery}
                onPress={() => navigation.navigate('DeliveryDetail', { documentId: delivery.documentId })}
              />
            )}
          />
          <ScreenFooter>{receiveButton}</ScreenFooter>
        </>
      )}
    </Screen>
  );
}
