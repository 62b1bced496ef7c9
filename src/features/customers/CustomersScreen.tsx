import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Users from 'lucide-react-native/icons/users';

import { useIsOwner } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PartyList } from '@/components/party/PartyList';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { getPartyTotals, type PartyTotals } from '@/services/parties/getPartyTotals';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const totalsQuery = useServiceQuery(getPartyTotals, { partyType: 'customer' });
  const addAction = {
    icon: Plus,
    label: t('customers.customer.add'),
    onPress: () => navigation.navigate('CustomerForm'),
  };

  function renderContent(totals: PartyTotals) {
    if (totals.partyCount > 0) {
      return (
        <PartyList
          partyType="customer"
          totals={totals}
          onSelect={(customerId) => navigation.navigate('CustomerDetail', { customerId })}
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        accentIcons={[HandCoins, NotebookPen, ShoppingBasket]}
        title={t('customers.customer.emptyTitle')}
        message={t('customers.customer.emptyMessage')}
      >
        <Button {...addAction} />
        {isOwner && (
          <Button
            label={t('customers.customer.import')}
            variant="text"
            onPress={() => navigation.navigate('Import', { entity: 'customers' })}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen title={t('common.tabs.Customers')} headerKind="tab" actions={<IconButton {...addAction} />}>
      <QueryView query={totalsQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
