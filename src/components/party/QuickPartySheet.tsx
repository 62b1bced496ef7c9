import { useState } from 'react';

import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { partyInputSchema } from '@/services/parties/partyInputSchemas';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheets/Sheet';

import { PartyNameField } from './PartyNameField';
import { PhoneField } from './PhoneField';
import { useForm } from '../form/useForm';

interface QuickPartySheetProps {
  partyType: PartyType;
  initialName: string;
  /** The caller closes the sheet. */
  onSubmit: (fields: { name: string; phone: string }) => unknown;
  onClose: () => void;
}

/** Asks only for a name and a phone number, so that a sale or a delivery can continue at once. */
export function QuickPartySheet({ partyType, initialName, onSubmit, onClose }: QuickPartySheetProps) {
  const { t } = useLocalization();
  const form = useForm(partyInputSchema, { name: initialName, phone: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveParty() {
    return form.submitForm((fields) => {
      setIsSubmitted(true);
      return onSubmit(fields);
    });
  }

  return (
    <Sheet
      title={t(`customers.${partyType}.new`)}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={t('common.save')} onPress={saveParty} />}
    >
      <PartyNameField partyType={partyType} isSubmitted={isSubmitted} {...form.getFieldProps('name')} />
      <PhoneField {...form.getFieldProps('phone')} />
    </Sheet>
  );
}
