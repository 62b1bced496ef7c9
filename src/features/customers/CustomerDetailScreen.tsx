import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PartyDetailLayout } from '@/components/party/PartyDetailLayout';
import { recordCustomerPayment } from '@/services/customers/recordCustomerPayment';

import { CustomerActions } from './CustomerActions';

export function CustomerDetailScreen({ navigation, route }: ScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const recordPayment = useCommand(recordCustomerPayment);
  return (
    <PartyDetailLayout
      partyKey={{ partyType: 'customer', partyId: customerId }}
      renderActions={(customer) => <CustomerActions customer={customer} />}
      onEdit={() => navigation.navigate('CustomerForm', { customerId })}
      onOpenDocument={(saleId) => navigation.navigate('SaleDetail', { saleId })}
      onRecordPayment={(payment) => recordPayment({ ...payment, customerId })}
    />
  );
}
