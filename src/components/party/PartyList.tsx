import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';

import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyTotals } from '@/services/parties/getPartyTotals';
import { listParties, PARTY_SORT_ORDERS, type PartySortOrder } from '@/services/parties/listParties';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { SearchField } from '@/ui/fields/SearchField';
import { NoResults } from '@/ui/NoResults';
import { StatusMessage } from '@/ui/StatusMessage';

import { PartyRow } from './PartyRow';
import { PartyTotalsCard } from './PartyTotalsCard';
import { PagedList } from '../data/PagedList';
import { usePagedQuery } from '../data/useServiceQuery';
import { ScreenToolbar } from '../screen/ScreenToolbar';

interface PartyListProps {
  partyType: PartyType;
  totals: PartyTotals;
  onSelect: (partyId: string) => void;
}

/** The content of the Customers and Suppliers screens: search, sort orders, the archive and the total. */
export function PartyList({ partyType, totals, onSelect }: PartyListProps) {
  const { t, formatInteger } = useLocalization();
  const [query, setQuery] = useState('');
  const [selectedView, setSelectedView] = useState<PartySortOrder | 'archive'>('name');
  // Reactivating the last archived party removes the archive's chip.
  if (selectedView === 'archive' && totals.archivedCount === 0) setSelectedView('name');
  const viewInput = selectedView === 'archive' ? { isArchived: true } : { sortOrder: selectedView };
  const parties = usePagedQuery(listParties, { partyType, query, ...viewInput });

  return (
    <>
      <ScreenToolbar>
        <SearchField label={t('customers.search')} value={query} onChange={setQuery} />
        <ChipRow>
          {PARTY_SORT_ORDERS.map((sortOrder) => (
            <Chip
              key={sortOrder}
              label={t(`customers.sortOrders.${sortOrder}`)}
              isSelected={selectedView === sortOrder}
              onPress={() => setSelectedView(sortOrder)}
            />
          ))}
          {totals.archivedCount > 0 && (
            <Chip
              label={t('customers.archive.filter')}
              badge={{ label: formatInteger(totals.archivedCount), tone: 'neutral' }}
              isSelected={selectedView === 'archive'}
              onPress={() => setSelectedView('archive')}
            />
          )}
        </ChipRow>
      </ScreenToolbar>
      <PagedList
        // A new order starts at the top.
        key={selectedView}
        query={parties}
        header={
          query === '' &&
          selectedView !== 'archive' && <PartyTotalsCard partyType={partyType} totals={totals} />
        }
        getRowKey={(party) => party.id}
        renderRow={(party) => <PartyRow party={party} onPress={() => onSelect(party.id)} />}
        emptyState={
          query === '' ? (
            <StatusMessage icon={Archive} title={t('customers.archive.allArchived')}>
              <Button
                variant="text"
                label={t('customers.archive.show')}
                onPress={() => setSelectedView('archive')}
              />
            </StatusMessage>
          ) : (
            <NoResults />
          )
        }
      />
    </>
  );
}
