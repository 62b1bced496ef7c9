import { useState } from 'react';

import { useServiceContext } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { ONE_UNIT } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import type { DeliveryDocumentType } from '@/services/deliveries/deliveryDocument';
import {
  addDeliveryDraftQuantity,
  saveDeliveryDraftLine,
  type DeliveryDraftLine,
} from '@/services/deliveries/deliveryDraftLines';
import { getDeliveryProduct, type DeliveryDraftSummary } from '@/services/deliveries/deliveryDraftQueries';
import { Button } from '@/ui/Button';

import { DeliveryLineList } from './DeliveryLineList';
import { DeliveryLineSheet } from './DeliveryLineSheet';
import { ProductEntry } from '../entry/ProductEntry';

const NEW_LINE = {
  quantity: ONE_UNIT,
  unitCost: null,
  fixedAmount: null,
  expiryDate: null,
  newSalePrice: null,
};

interface DeliveryDraftEditorProps {
  documentType: DeliveryDocumentType;
  draft: DeliveryDraftSummary;
  onContinue: () => unknown;
}

export function DeliveryDraftEditor({ documentType, draft, onContinue }: DeliveryDraftEditorProps) {
  const { draftId, isVatIncluded } = draft;
  const { t, formatMoney } = useLocalization();
  const context = useServiceContext();
  const addQuantity = useCommand(addDeliveryDraftQuantity);
  const saveDraftLine = useCommand(saveDeliveryDraftLine);
  const [editedLine, setEditedLine] = useState<DeliveryDraftLine | null>(null);

  function saveLine(line: DeliveryDraftLine) {
    return saveDraftLine({ ...line, draftId, productId: line.product.id });
  }

  async function openNewLine(productId: string) {
    setEditedLine({ ...NEW_LINE, product: await getDeliveryProduct(context, { productId }) });
  }

  return (
    <>
      <ProductEntry
        canCreateProduct={documentType === 'delivery'}
        onAddQuantity={(scan) => addQuantity({ ...scan, draftId })}
        onSelectProduct={(product) => openNewLine(product.id)}
      >
        <DeliveryLineList
          documentType={documentType}
          draft={draft}
          onEditLine={setEditedLine}
          onSaveLine={saveLine}
        />
        {draft.lineCount > 0 && (
          <ScreenFooter>
            <Button
              label={`${t('common.continue')} · ${formatMoney(draft.netTotal + draft.vatTotal)}`}
              onPress={onContinue}
            />
          </ScreenFooter>
        )}
      </ProductEntry>
      {editedLine && (
        <DeliveryLineSheet
          initialLine={editedLine}
          terms={{ documentType, isVatIncluded }}
          onSave={saveLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
