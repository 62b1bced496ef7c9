import { useLocalization } from '@/i18n/useLocalization';
import { partyInputSchema } from '@/services/parties/partyInputSchemas';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { Sheet } from '@/ui/sheets/Sheet';

import { PhoneField } from './PhoneField';
import { useForm } from '../form/useForm';

interface PartyContact {
  name: string;
  phone: string;
}

interface QuickPartySheetProps {
  title: string;
  initialName: string;
  /** The caller closes the sheet. */
  onSubmit: (contact: PartyContact) => unknown;
  onClose: () => void;
}

/** Asks only for a name and a phone number, so that a sale or a delivery can continue at once. */
export function QuickPartySheet({ title, initialName, onSubmit, onClose }: QuickPartySheetProps) {
  const { t } = useLocalization();
  const form = useForm(partyInputSchema, { name: initialName, phone: '' });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={t('common.save')} onPress={() => form.submitForm(onSubmit)} />}
    >
      <TextField
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={initialName === ''}
        {...form.getFieldProps('name')}
      />
      <PhoneField {...form.getFieldProps('phone')} />
    </Sheet>
  );
}
