import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { postSupplierReturnDraft } from '@/services/deliveries/postDeliveryDraft';

import { DeliveryDraftScreen } from './DeliveryDraftScreen';

export function SupplierReturnScreen({ route }: ScreenProps<'SupplierReturn'>) {
  const { supplierId } = route.params;
  const postDraft = useCommand(postSupplierReturnDraft);
  return (
    <DeliveryDraftScreen
      documentType="supplierReturn"
      draftId={`supplierReturn:${supplierId}`}
      initialSupplierId={supplierId}
      onPost={() => postDraft({ supplierId })}
    />
  );
}
