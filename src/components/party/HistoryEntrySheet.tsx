import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyHistoryEntry } from '@/services/parties/listPartyHistory';
import { findOpenShift } from '@/services/shifts/currentShift';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';
import { ValueRow } from '@/ui/ValueRow';

import { useIsOwner } from '../contexts';
import { formatHistoryTitle } from './formatHistoryTitle';
import { ReversalSheet } from './ReversalSheet';
import { useServiceQuery } from '../data/useServiceQuery';

interface HistoryEntrySheetProps {
  partyType: PartyType;
  entry: PartyHistoryEntry;
  onClose: () => void;
}

/** Shows an entry that has no screen of its own, and offers to reverse a payment. */
export function HistoryEntrySheet({ partyType, entry, onClose }: HistoryEntrySheetProps) {
  const { t, formatMoney, formatSignedMoney, formatDateTime } = useLocalization();
  const isOwner = useIsOwner();
  const shift = useServiceQuery(findOpenShift);
  const [isReversing, setIsReversing] = useState(false);
  if (isReversing) return <ReversalSheet partyType={partyType} payment={entry} onClose={onClose} />;

  const isReversible = entry.type === `${partyType}Payment` && !entry.isReversed;
  const isReversalPermitted = isOwner || entry.shiftId === shift.data?.id;
  return (
    <Sheet
      title={formatHistoryTitle(entry, t)}
      onClose={onClose}
      footer={
        isReversible &&
        isReversalPermitted && (
          <Button
            icon={Undo2}
            label={t('customers.reversal.title')}
            variant="secondary"
            onPress={() => setIsReversing(true)}
          />
        )
      }
    >
      <RowGroup>
        <ValueRow label={t('customers.amount')} value={formatSignedMoney(entry.amount)} isTotal />
        <ValueRow label={t('customers.history.balanceAfter')} value={formatMoney(entry.balance)} />
        <ValueRow label={t('customers.history.date')} value={formatDateTime(entry.occurredAt)} />
        {entry.note !== '' && <ListRow title={t('customers.reason')} subtitle={entry.note} />}
      </RowGroup>
      {entry.isReversed === 1 && <Notice tone="neutral" message={t('errors.paymentAlreadyReversed')} />}
      {isReversible && !isReversalPermitted && shift.isSuccess && (
        <Notice tone="neutral" message={t('customers.reversal.ownerOnly')} />
      )}
    </Sheet>
  );
}
