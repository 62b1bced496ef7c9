import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { TextSheet } from '@/components/form/TextSheet';
import { ShiftRequiredNotice } from '@/components/shift/ShiftRequiredNotice';
import { useIsShiftClosed } from '@/components/shift/useIsShiftClosed';
import { SupplierField } from '@/components/supplier/SupplierField';
import { DELIVERY_METHODS } from '@/domain/deliveryPricing';
import { noteSchema } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';
import type { DeliveryDocumentType } from '@/services/deliveries/deliveryDocument';
import { updateDeliveryDraft } from '@/services/deliveries/deliveryDraft';
import type { DeliveryDraftSummary } from '@/services/deliveries/deliveryDraftQueries';
import { Button } from '@/ui/Button';
import { PickerField } from '@/ui/fields/PickerField';
import { Notice } from '@/ui/Notice';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/sheets/Sheet';

import { DeliveryTotal } from '../DeliveryTotal';
import { SupplierBalanceNotice } from './SupplierBalanceNotice';

interface DeliveryConfirmSheetProps {
  documentType: DeliveryDocumentType;
  draft: DeliveryDraftSummary;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function DeliveryConfirmSheet({ documentType, draft, onConfirm, onClose }: DeliveryConfirmSheetProps) {
  const { draftId } = draft;
  const { t } = useLocalization();
  const updateDraft = useCommand(updateDeliveryDraft);
  const isShiftClosed = useIsShiftClosed();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const isReturn = documentType === 'supplierReturn';
  const needsShift = draft.method === 'cash' && isShiftClosed;
  const needsSupplier = draft.method === 'credit' && draft.supplierId === null;
  const total = draft.netTotal + draft.vatTotal;

  return (
    <Sheet
      title={t(`purchasing.${documentType}.title`)}
      onClose={onClose}
      footer={
        <Button
          label={t(`purchasing.${documentType}.confirm`)}
          disabled={needsShift || needsSupplier}
          onPress={onConfirm}
        />
      }
    >
      <DeliveryTotal delivery={draft} />
      {draft.uncostedLineCount > 0 && (
        <Notice tone="yellow" message={t('purchasing.uncostedLines', { count: draft.uncostedLineCount })} />
      )}
      {!isReturn && (
        <>
          <SegmentedControl
            label={t('common.paymentMethod')}
            options={DELIVERY_METHODS.map((value) => ({ value, label: t(`purchasing.methods.${value}`) }))}
            value={draft.method}
            onChange={(method) => updateDraft({ draftId, method })}
          />
          {needsShift && <ShiftRequiredNotice message={t('customers.payment.shiftRequired')} />}
          <SupplierField
            value={draft.supplierId}
            error={needsSupplier ? t('errors.supplierRequired') : undefined}
            onChange={(supplierId) => updateDraft({ draftId, supplierId })}
          />
        </>
      )}
      {(isReturn || draft.method === 'credit') && (
        <SupplierBalanceNotice supplierId={draft.supplierId} balanceDelta={isReturn ? -total : total} />
      )}
      <PickerField
        label={t('purchasing.note')}
        valueText={draft.note || null}
        placeholder={t('common.optional')}
        onPress={() => setIsEditingNote(true)}
      />
      {isEditingNote && (
        <TextSheet
          title={t('common.note')}
          label={t('purchasing.note')}
          schema={noteSchema}
          initialValue={draft.note}
          onSubmit={(note) => updateDraft({ draftId, note })}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Sheet>
  );
}
