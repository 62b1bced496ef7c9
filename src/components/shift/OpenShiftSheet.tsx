import { useState } from 'react';

import { hasErrorCode } from '@/domain/errors/DomainError';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { findLastCountedCash } from '@/services/shifts/findLastCountedCash';
import { openShift } from '@/services/shifts/openShift';
import { ErrorState } from '@/ui/ErrorState';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { useCommand } from '../data/useCommand';
import { useServiceQuery } from '../data/useServiceQuery';

interface OpeningFloatSheetProps {
  /** Null before the drawer's first shift. */
  lastCountedCash: Money | null;
  onClose: () => void;
}

function OpeningFloatSheet({ lastCountedCash, onClose }: OpeningFloatSheetProps) {
  const { t, formatError } = useLocalization();
  const input = useKeypadInput('money', lastCountedCash);
  const saveShift = useCommand(openShift);
  const [dateWarning, setDateWarning] = useState<string | null>(null);

  async function submitFloat({ isDateConfirmed }: { isDateConfirmed: boolean }) {
    const openingFloat = input.value ?? 0;
    try {
      await saveShift({ openingFloat, isDateConfirmed });
      onClose();
    } catch (error) {
      if (!hasErrorCode(error, 'dateConfirmationRequired')) throw error;
      setDateWarning(formatError(error));
    }
  }

  if (dateWarning !== null) {
    return (
      <ConfirmSheet
        title={t('shift.dateCheck.title')}
        message={dateWarning}
        confirmLabel={t('shift.dateCheck.confirm')}
        onConfirm={() => submitFloat({ isDateConfirmed: true })}
        onClose={() => setDateWarning(null)}
      >
        <Text variant="secondary">{t('shift.dateCheck.hint')}</Text>
      </ConfirmSheet>
    );
  }
  return (
    <KeypadSheet
      title={t('shift.openingFloat')}
      input={input}
      caption={
        lastCountedCash === null
          ? t('shift.openingFloatHint')
          : t('shift.lastCounted', { amount: lastCountedCash })
      }
      submitLabel={t('shift.open')}
      canSubmit
      onSubmit={() => submitFloat({ isDateConfirmed: false })}
      onClose={onClose}
    />
  );
}

export function OpenShiftSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocalization();
  const { data: lastCountedCash, error, refetch } = useServiceQuery(findLastCountedCash);
  if (error) {
    return (
      <Sheet title={t('shift.open')} onClose={onClose}>
        <ErrorState error={error} onRetry={refetch} />
      </Sheet>
    );
  }
  if (lastCountedCash === undefined) return null;
  // The key resets the keypad when a cached amount from an earlier shift is replaced.
  return <OpeningFloatSheet key={lastCountedCash} lastCountedCash={lastCountedCash} onClose={onClose} />;
}
