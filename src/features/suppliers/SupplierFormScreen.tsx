import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { PartyForm } from '@/components/party/PartyForm';
import { createSupplier } from '@/services/suppliers/createSupplier';
import { updateSupplier } from '@/services/suppliers/updateSupplier';

export function SupplierFormScreen({ route }: ScreenProps<'SupplierForm'>) {
  const supplierId = route.params?.supplierId;
  const addSupplier = useCommand(createSupplier);
  const editSupplier = useCommand(updateSupplier);
  return (
    <PartyForm
      partyType="supplier"
      partyId={supplierId}
      onSave={(fields) => (supplierId ? editSupplier({ ...fields, supplierId }) : addSupplier(fields))}
    />
  );
}
