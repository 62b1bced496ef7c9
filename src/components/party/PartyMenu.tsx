import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { archiveParty } from '@/services/parties/archiveParty';
import { getPartyKey, type Party } from '@/services/parties/getParty';
import { Chip } from '@/ui/Chip';
import { MenuSheet } from '@/ui/sheets/MenuSheet';

import { CorrectionSheet } from './CorrectionSheet';
import { WriteOffSheet } from './WriteOffSheet';
import { useCommand } from '../data/useCommand';

/** The actions that require the owner role: correction, write-off and archiving. */
export function PartyMenu({ party }: { party: Party }) {
  const { t } = useLocalization();
  const moveToArchive = useCommand(archiveParty);
  const [openSheet, setOpenSheet] = useState<'menu' | 'correction' | 'writeOff' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Chip icon={Ellipsis} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={party.name}
          items={[
            {
              icon: NotebookPen,
              tone: 'blue',
              title: t('customers.correction.title'),
              subtitle: t('customers.correction.hint'),
              onPress: () => setOpenSheet('correction'),
            },
            party.partyType === 'customer' &&
              party.balance > 0 && {
                icon: Eraser,
                tone: 'purple',
                title: t('customers.writeOff.title'),
                subtitle: t('customers.writeOff.hint'),
                onPress: () => setOpenSheet('writeOff'),
              },
            !party.isArchived && {
              icon: Archive,
              tone: 'neutral',
              title: t('customers.archive.title'),
              subtitle: t(party.balance === 0 ? 'customers.archive.hint' : 'customers.archive.blockedHint'),
              onPress: () => moveToArchive(getPartyKey(party)),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'correction' && <CorrectionSheet party={party} onClose={closeSheet} />}
      {openSheet === 'writeOff' && <WriteOffSheet customer={party} onClose={closeSheet} />}
    </>
  );
}
