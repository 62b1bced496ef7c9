import { useShiftCloseBackup } from '@/components/backup/useShiftCloseBackup';
import { useCommand } from '@/components/data/useCommand';
import { NoteField } from '@/components/form/NoteField';
import { HeadlineAmount } from '@/components/HeadlineAmount';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { closeShift } from '@/services/shifts/closeShift';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';
import { ValueRow } from '@/ui/ValueRow';

import { describeDifference } from './shiftStatusBadges';

interface CloseShiftSheetProps {
  expectedCash: Money;
  countedCash: Money;
  note: string;
  onNoteChange: (note: string) => void;
  onShiftClosed: () => void;
  onRecount: () => void;
  onClose: () => void;
}

/** Shows the difference before the close, because a closed shift cannot be corrected. */
export function CloseShiftSheet({
  expectedCash,
  countedCash,
  note,
  onNoteChange,
  onShiftClosed,
  onRecount,
  onClose,
}: CloseShiftSheetProps) {
  const { t, formatMoney, formatSignedMoney } = useLocalization();
  const saveClose = useCommand(closeShift);
  const startBackup = useShiftCloseBackup();
  const difference = countedCash - expectedCash;

  async function submitCount() {
    await saveClose({ countedCash, note });
    startBackup();
    onClose();
    onShiftClosed();
  }

  return (
    <Sheet
      title={t('shift.close')}
      onClose={onClose}
      hasUnsavedChanges={note !== ''}
      footer={
        <>
          <Button label={t('shift.close')} onPress={submitCount} />
          <Button label={t('shift.recount')} variant="text" onPress={onRecount} />
        </>
      }
    >
      <HeadlineAmount label={t('shift.countedCash')} value={formatMoney(countedCash)}>
        <Badge {...describeDifference(difference, t)} />
      </HeadlineAmount>
      <RowGroup>
        <ValueRow label={t('shift.expectedCash')} value={formatMoney(expectedCash)} />
        <ValueRow label={t('shift.difference')} value={formatSignedMoney(difference)} isTotal />
      </RowGroup>
      <NoteField value={note} onChange={onNoteChange} />
    </Sheet>
  );
}
