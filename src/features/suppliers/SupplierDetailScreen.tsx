import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';

import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ActionTile } from '@/components/party/ActionTile';
import { PartyDetailLayout } from '@/components/party/PartyDetailLayout';
import { useLocalization } from '@/i18n/useLocalization';
import { recordSupplierPayment } from '@/services/suppliers/recordSupplierPayment';
import { Chip } from '@/ui/Chip';

export function SupplierDetailScreen({ navigation, route }: ScreenProps<'SupplierDetail'>) {
  const { supplierId } = route.params;
  const { t } = useLocalization();
  const recordPayment = useCommand(recordSupplierPayment);
  return (
    <PartyDetailLayout
      partyKey={{ partyType: 'supplier', partyId: supplierId }}
      renderActions={() => (
        <>
          <ActionTile
            icon={PackagePlus}
            label={t('customers.supplier.receiveGoods')}
            onPress={() => navigation.navigate('ReceiveDelivery', { supplierId })}
          />
          <ActionTile
            icon={PackageMinus}
            label={t('customers.supplier.returnGoods')}
            onPress={() => navigation.navigate('SupplierReturn', { supplierId })}
          />
        </>
      )}
      // A delivery that was paid at once changes no balance, so only this list has it.
      historyAction={
        <Chip
          label={t('customers.supplier.deliveries')}
          onPress={() => navigation.navigate('Deliveries', { supplierId })}
        />
      }
      onEdit={() => navigation.navigate('SupplierForm', { supplierId })}
      onOpenDocument={(documentId) => navigation.navigate('DeliveryDetail', { documentId })}
      onRecordPayment={(payment) => recordPayment({ ...payment, supplierId })}
    />
  );
}
