import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { NoteField } from '@/components/form/NoteField';
import { CASH_IN_REASONS, CASH_OUT_REASONS, type CashMovementReason } from '@/domain/cashMovement';
import type { Money } from '@/domain/money';
import { parseInput } from '@/domain/parseInput';
import { useLocalization } from '@/i18n/useLocalization';
import {
  cashMovementInputSchema,
  recordCashMovement,
  type CashMovementType,
} from '@/services/shifts/recordCashMovement';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

interface CashMovementSheetProps {
  type: CashMovementType;
  expectedCash: Money;
  onClose: () => void;
}

export function CashMovementSheet({ type, expectedCash, onClose }: CashMovementSheetProps) {
  const { t } = useLocalization();
  const saveMovement = useCommand(recordCashMovement);
  const reasons = type === 'cashIn' ? CASH_IN_REASONS : CASH_OUT_REASONS;
  const input = useKeypadInput('money');
  const [reason, setReason] = useState<CashMovementReason>(reasons[0]);
  const [note, setNote] = useState('');
  const amount = input.value ?? 0;
  const exceedsDrawer = type === 'cashOut' && amount > Math.max(expectedCash, 0);

  async function submitMovement() {
    await saveMovement(parseInput(cashMovementInputSchema, { type, reason, amount, note }));
    onClose();
  }

  return (
    <KeypadSheet
      title={t(`common.documentTypes.${type}`)}
      input={input}
      caption={exceedsDrawer ? t('shift.exceedsDrawer', { amount: expectedCash }) : undefined}
      captionTone="red"
      submitLabel={t('common.save')}
      canSubmit={amount > 0}
      onSubmit={submitMovement}
      onClose={onClose}
      hasUnsavedChanges={note !== ''}
    >
      <SegmentedControl
        label={t('shift.reason')}
        options={reasons.map((value) => ({ value, label: t(`shift.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <NoteField value={note} onChange={setNote} />
    </KeypadSheet>
  );
}
