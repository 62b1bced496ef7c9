import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';

import type { PartyKey } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { listPartyHistory, type PartyHistoryEntry } from '@/services/parties/listPartyHistory';
import { StatusMessage } from '@/ui/StatusMessage';

import { HistoryEntrySheet } from './HistoryEntrySheet';
import { HistoryRow } from './HistoryRow';
import { PagedList } from '../data/PagedList';
import { usePagedQuery } from '../data/useServiceQuery';

interface PartyHistoryProps {
  partyKey: PartyKey;
  header: ReactNode;
  /** Opens an entry that has lines: a sale, refund, void, delivery or supplier return. */
  onOpenDocument: (documentId: string) => void;
}

export function PartyHistory({ partyKey, header, onOpenDocument }: PartyHistoryProps) {
  const { t } = useLocalization();
  const history = usePagedQuery(listPartyHistory, partyKey);
  const [selectedEntry, setSelectedEntry] = useState<PartyHistoryEntry | null>(null);

  function openEntry(entry: PartyHistoryEntry) {
    if (entry.lineCount > 0) onOpenDocument(entry.documentId);
    else setSelectedEntry(entry);
  }

  return (
    <>
      <PagedList
        query={history}
        header={header}
        getRowKey={(entry) => entry.documentId}
        renderRow={(entry) => <HistoryRow entry={entry} onPress={() => openEntry(entry)} />}
        emptyState={
          <StatusMessage
            icon={NotebookPen}
            title={t('customers.history.empty')}
            message={t(`customers.${partyKey.partyType}.emptyHistoryHint`)}
          />
        }
      />
      {selectedEntry && (
        <HistoryEntrySheet
          partyType={partyKey.partyType}
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
