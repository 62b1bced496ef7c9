import { useState } from 'react';

import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

import { CloseShiftSheet } from './CloseShiftSheet';

interface CountCashSheetProps {
  expectedCash: Money;
  onShiftClosed: () => void;
  onClose: () => void;
}

/** The keypad starts empty, so that the drawer is counted instead of the expected cash being accepted. */
export function CountCashSheet({ expectedCash, onShiftClosed, onClose }: CountCashSheetProps) {
  const { t } = useLocalization();
  const input = useKeypadInput('money');
  const [countedCash, setCountedCash] = useState<Money | null>(null);
  const [note, setNote] = useState('');

  function restartCount() {
    input.setValue(countedCash);
    setCountedCash(null);
  }

  if (countedCash !== null) {
    return (
      <CloseShiftSheet
        expectedCash={expectedCash}
        countedCash={countedCash}
        note={note}
        onNoteChange={setNote}
        onShiftClosed={onShiftClosed}
        onRecount={restartCount}
        onClose={onClose}
      />
    );
  }
  return (
    <KeypadSheet
      title={t('shift.countedCash')}
      input={input}
      caption={t('shift.countHint')}
      submitLabel={t('common.continue')}
      hasUnsavedChanges={note !== ''}
      onSubmit={setCountedCash}
      onClose={onClose}
    />
  );
}
