import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import type { Delivery, DeliveryDocumentType } from '@/services/deliveries/deliveryDocument';
import {
  clearDeliveryDraft,
  updateDeliveryDraft,
  type DeliveryDraftId,
} from '@/services/deliveries/deliveryDraft';
import { getDeliveryDraftSummary } from '@/services/deliveries/deliveryDraftQueries';
import { useToast } from '@/ui/useToast';

import { DiscardDraftButton } from '../DiscardDraftButton';
import { DeliveryConfirmSheet } from './DeliveryConfirmSheet';
import { DeliveryDraftEditor } from './DeliveryDraftEditor';

interface DeliveryDraftScreenProps {
  documentType: DeliveryDocumentType;
  draftId: DeliveryDraftId;
  /** Becomes the draft's supplier when the confirmation first opens. */
  initialSupplierId?: string;
  onPost: () => Promise<Delivery>;
}

export function DeliveryDraftScreen({
  documentType,
  draftId,
  initialSupplierId,
  onPost,
}: DeliveryDraftScreenProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const draftQuery = useServiceQuery(getDeliveryDraftSummary, { draftId });
  const updateDraft = useCommand(updateDeliveryDraft);
  const clearDraft = useCommand(clearDeliveryDraft);
  const [pendingSupplierId, setPendingSupplierId] = useState(initialSupplierId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function openConfirmation() {
    if (pendingSupplierId) await updateDraft({ draftId, supplierId: pendingSupplierId });
    setPendingSupplierId(undefined);
    setIsConfirming(true);
  }

  async function postDraft() {
    const { documentId } = await onPost();
    haptics.playFeedback('success');
    showToast(t(`purchasing.${documentType}.recorded`));
    navigation.dispatch(StackActions.replace('DeliveryDetail', { documentId }));
  }

  const hasLines = Boolean(draftQuery.data?.lineCount);
  return (
    <Screen
      title={t(`purchasing.${documentType}.title`)}
      actions={
        hasLines && (
          <DiscardDraftButton
            title={t(`purchasing.${documentType}.discardTitle`)}
            onDiscard={() => clearDraft({ draftId })}
          />
        )
      }
    >
      <QueryView query={draftQuery}>
        {(draft) => (
          <>
            <DeliveryDraftEditor documentType={documentType} draft={draft} onContinue={openConfirmation} />
            {isConfirming && hasLines && (
              <DeliveryConfirmSheet
                documentType={documentType}
                draft={draft}
                onConfirm={postDraft}
                onClose={() => setIsConfirming(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
