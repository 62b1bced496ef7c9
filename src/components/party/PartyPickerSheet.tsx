import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { createCustomer } from '@/services/customers/createCustomer';
import { listCustomers } from '@/services/customers/listCustomers';
import type { Party } from '@/services/parties/getParty';
import { createSupplier } from '@/services/suppliers/createSupplier';
import { listSuppliers } from '@/services/suppliers/listSuppliers';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/fields/SearchField';
import { NoResults } from '@/ui/NoResults';
import { Sheet } from '@/ui/sheets/Sheet';
import { StatusMessage } from '@/ui/StatusMessage';

import { PartyRow } from './PartyRow';
import { QuickPartySheet } from './QuickPartySheet';
import { PagedList } from '../data/PagedList';
import { useCommand } from '../data/useCommand';
import { usePagedQuery } from '../data/useServiceQuery';
import { ScreenToolbar } from '../screen/ScreenToolbar';

const LIST_SERVICES = { customer: listCustomers, supplier: listSuppliers };
const CREATE_SERVICES = { customer: createCustomer, supplier: createSupplier };

interface PartyPickerSheetProps {
  partyType: PartyType;
  /** Shown above the rows while nothing is searched. */
  header?: ReactNode;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSelect: (party: Party) => unknown;
  onClose: () => void;
}

/** Searches the active customers or suppliers, and creates a missing one in place. */
export function PartyPickerSheet({ partyType, header, onSelect, onClose }: PartyPickerSheetProps) {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const parties = usePagedQuery(LIST_SERVICES[partyType], { query });
  const createParty = useCommand(CREATE_SERVICES[partyType]);

  async function selectParty(party: Party) {
    await onSelect(party);
    onClose();
  }

  if (isCreating) {
    return (
      <QuickPartySheet
        partyType={partyType}
        initialName={query.trim()}
        onSubmit={async (contact) => selectParty(await createParty(contact))}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title={t(`customers.${partyType}.choose`)}
      onClose={onClose}
      isFullHeight
      footer={
        <Button
          icon={Plus}
          label={t(`customers.${partyType}.new`)}
          variant={parties.data?.length === 0 ? 'primary' : 'secondary'}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <ScreenToolbar>
        <SearchField label={t('customers.search')} value={query} onChange={setQuery} />
      </ScreenToolbar>
      <PagedList
        query={parties}
        header={query === '' && header}
        getRowKey={(party) => party.id}
        renderRow={(party) => <PartyRow party={party} onPress={() => selectParty(party)} />}
        emptyState={
          query === '' ? (
            <StatusMessage
              icon={Users}
              title={t(`customers.${partyType}.noneYet`)}
              message={t('customers.noneYetHint')}
            />
          ) : (
            <NoResults />
          )
        }
      />
    </Sheet>
  );
}
