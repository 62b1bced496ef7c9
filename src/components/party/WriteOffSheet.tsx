import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import type { Customer } from '@/services/customers/getCustomer';
import { writeOffCustomerDebt, writeOffInputSchema } from '@/services/customers/writeOffCustomerDebt';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { useCommand } from '../data/useCommand';
import { useForm } from '../form/useForm';

export function WriteOffSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { t } = useLocalization();
  const writeOffDebt = useCommand(writeOffCustomerDebt);
  const form = useForm(writeOffInputSchema, {
    customerId: customer.id,
    amount: customer.balance as Money | null,
    note: '',
  });
  return (
    <Sheet
      title={t('customers.writeOff.title')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          label={t('customers.writeOff.submit', { amount: form.values.amount ?? 0 })}
          variant="danger"
          onPress={() => form.submitForm((input) => writeOffDebt(input).then(onClose))}
        />
      }
    >
      <Text variant="secondary">{t('customers.writeOff.message')}</Text>
      <NumberField kind="money" label={t('customers.amount')} {...form.getFieldProps('amount')} />
      <TextField label={t('customers.reason')} {...form.getFieldProps('note')} />
    </Sheet>
  );
}
