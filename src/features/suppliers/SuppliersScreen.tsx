import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PartyList } from '@/components/party/PartyList';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { getPartyTotals } from '@/services/parties/getPartyTotals';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';

export function SuppliersScreen({ navigation }: ScreenProps<'Suppliers'>) {
  const { t } = useLocalization();
  const totalsQuery = useServiceQuery(getPartyTotals, { partyType: 'supplier' });
  const addAction = {
    icon: Plus,
    label: t('customers.supplier.add'),
    onPress: () => navigation.navigate('SupplierForm'),
  };
  return (
    <Screen title={t('customers.supplier.listTitle')} actions={<IconButton {...addAction} />}>
      <QueryView query={totalsQuery}>
        {(totals) =>
          totals.partyCount > 0 ? (
            <PartyList
              partyType="supplier"
              totals={totals}
              onSelect={(supplierId) => navigation.navigate('SupplierDetail', { supplierId })}
            />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('customers.supplier.emptyTitle')}
              message={t('customers.supplier.emptyMessage')}
            >
              <Button {...addAction} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
