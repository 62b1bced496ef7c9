import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { reactivateParty } from '@/services/parties/archiveParty';
import { getPartyKey } from '@/services/parties/getParty';
import type { PartyDetail } from '@/services/parties/getPartyDetail';
import { layoutStyles } from '@/ui/layoutStyles';
import { Notice } from '@/ui/Notice';

import { BalanceCard } from './BalanceCard';
import { ContactCard } from './ContactCard';
import { useCommand } from '../data/useCommand';

/** The part of a party's screen above its history. children are ActionTiles. */
export function PartyOverview({ party, children }: { party: PartyDetail; children: ReactNode }) {
  const { t } = useLocalization();
  const removeFromArchive = useCommand(reactivateParty);
  return (
    <>
      {party.isArchived === 1 && (
        <Notice
          tone="neutral"
          message={t(
            party.balance === 0 ? 'customers.archive.status' : 'customers.archive.statusWithBalance',
          )}
          action={{
            label: t('customers.archive.reactivate'),
            onPress: () => removeFromArchive(getPartyKey(party)),
          }}
        />
      )}
      <BalanceCard party={party} />
      <View style={layoutStyles.wrappingRow}>{children}</View>
      <ContactCard party={party} />
    </>
  );
}
