import { MAXIMUM_NOTE_LENGTH } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';
import { TextField } from '@/ui/fields/TextField';

interface NoteFieldProps {
  value: string;
  onChange: (note: string) => void;
  error?: string;
}

/** The optional one-line note of a document. */
export function NoteField(props: NoteFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('common.note')}
      placeholder={t('common.optional')}
      maxLength={MAXIMUM_NOTE_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
