import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyHistoryEntry } from '@/services/parties/listPartyHistory';
import { reversalInputSchema, reversePartyPayment } from '@/services/parties/reversePartyPayment';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { useCommand } from '../data/useCommand';
import { useForm } from '../form/useForm';
import { ShiftRequiredNotice } from '../shift/ShiftRequiredNotice';
import { useIsShiftClosed } from '../shift/useIsShiftClosed';

interface ReversalSheetProps {
  partyType: PartyType;
  payment: PartyHistoryEntry;
  onClose: () => void;
}

export function ReversalSheet({ partyType, payment, onClose }: ReversalSheetProps) {
  const { t } = useLocalization();
  const form = useForm(reversalInputSchema, { documentId: payment.documentId, note: '' });
  const reversePayment = useCommand(reversePartyPayment);
  const isShiftClosed = useIsShiftClosed();
  const isCash = payment.method === 'cash';
  const amount = -payment.amount;
  return (
    <Sheet
      title={t('customers.reversal.title')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          label={t('customers.reversal.submit', { amount })}
          variant="danger"
          disabled={isCash && isShiftClosed}
          onPress={() => form.submitForm((input) => reversePayment(input).then(onClose))}
        />
      }
    >
      <Text>
        {t('customers.reversal.message', { amount })} {isCash && t(`customers.${partyType}.cashReversal`)}
      </Text>
      <TextField
        label={t('customers.reason')}
        placeholder={t('common.optional')}
        {...form.getFieldProps('note')}
      />
      {isCash && isShiftClosed && <ShiftRequiredNotice message={t('customers.payment.shiftRequired')} />}
    </Sheet>
  );
}
