import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { postDeliveryDraft } from '@/services/deliveries/postDeliveryDraft';

import { DeliveryDraftScreen } from './DeliveryDraftScreen';

export function ReceiveDeliveryScreen({ route }: ScreenProps<'ReceiveDelivery'>) {
  const postDraft = useCommand(postDeliveryDraft);
  return (
    <DeliveryDraftScreen
      documentType="delivery"
      draftId="delivery"
      initialSupplierId={route.params?.supplierId}
      onPost={postDraft}
    />
  );
}
