import * as v from 'valibot';

import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { Sheet } from '@/ui/sheets/Sheet';

import { useForm } from './useForm';

interface TextSheetProps {
  title: string;
  label: string;
  submitLabel?: string;
  schema: v.GenericSchema<string>;
  initialValue: string;
  /** The sheet closes when it resolves. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Edits one line of text. */
export function TextSheet({
  title,
  label,
  submitLabel,
  schema,
  initialValue,
  onSubmit,
  onClose,
}: TextSheetProps) {
  const { t } = useLocalization();
  const form = useForm(v.object({ text: schema }), { text: initialValue });

  function saveText() {
    return form.submitForm(async ({ text }) => {
      await onSubmit(text);
      onClose();
    });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={saveText} />}
    >
      <TextField label={label} autoFocus {...form.getFieldProps('text')} />
    </Sheet>
  );
}
