import { useLocalization } from '@/i18n/useLocalization';
import { TextField } from '@/ui/fields/TextField';

interface PhoneFieldProps {
  value: string;
  error?: string;
  onChange: (phone: string) => void;
}

export function PhoneField(props: PhoneFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField label={t('customers.phone')} placeholder={t('common.optional')} inputMode="tel" {...props} />
  );
}
