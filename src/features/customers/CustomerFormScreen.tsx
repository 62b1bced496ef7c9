import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PartyForm } from '@/components/party/PartyForm';
import { createCustomer } from '@/services/customers/createCustomer';
import { updateCustomer } from '@/services/customers/updateCustomer';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>) {
  const customerId = route.params?.customerId;
  const addCustomer = useCommand(createCustomer);
  const editCustomer = useCommand(updateCustomer);
  return (
    <PartyForm
      partyType="customer"
      partyId={customerId}
      onSave={(fields) => (customerId ? editCustomer({ ...fields, customerId }) : addCustomer(fields))}
    />
  );
}
