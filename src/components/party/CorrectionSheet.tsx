import { useState } from 'react';

import { negateAmount, type Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { correctionInputSchema, correctPartyBalance } from '@/services/parties/correctPartyBalance';
import { getPartyKey, type Party } from '@/services/parties/getParty';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { useCommand } from '../data/useCommand';
import { useForm } from '../form/useForm';

export function CorrectionSheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useLocalization();
  const correctBalance = useCommand(correctPartyBalance);
  // The keypad has no minus key, so the form holds the magnitude and isNegative holds the sign.
  const form = useForm(correctionInputSchema, { balance: Math.abs(party.balance) as Money | null, note: '' });
  const [isNegative, setIsNegative] = useState(party.balance < 0);

  function saveCorrection() {
    return form.submitForm(async ({ balance, note }) => {
      await correctBalance({
        ...getPartyKey(party),
        balance: isNegative ? negateAmount(balance) : balance,
        note,
      });
      onClose();
    });
  }

  return (
    <Sheet
      title={t('customers.correction.title')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={t('common.save')} onPress={saveCorrection} />}
    >
      <Text variant="secondary">{t('customers.correction.message')}</Text>
      <SegmentedControl
        label={t('customers.correction.direction')}
        options={[
          { value: false, label: t(`customers.${party.partyType}.inDebt`) },
          { value: true, label: t(`customers.${party.partyType}.inCredit`) },
        ]}
        value={isNegative}
        onChange={setIsNegative}
      />
      <NumberField
        kind="money"
        label={t('customers.correction.balance')}
        {...form.getFieldProps('balance')}
      />
      <TextField label={t('customers.reason')} {...form.getFieldProps('note')} />
    </Sheet>
  );
}
