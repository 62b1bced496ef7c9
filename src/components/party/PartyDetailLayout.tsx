import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import type { PartyKey } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { Party } from '@/services/parties/getParty';
import { getPartyDetail, type PartyDetail } from '@/services/parties/getPartyDetail';
import type { DebtPayment } from '@/services/parties/recordPartyPayment';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SectionTitle } from '@/ui/SectionTitle';

import { useIsOwner } from '../contexts';
import { CallTile } from './CallTile';
import { DebtPaymentSheet } from './DebtPaymentSheet';
import { PartyHistory } from './PartyHistory';
import { PartyMenu } from './PartyMenu';
import { PartyOverview } from './PartyOverview';
import { QueryView } from '../data/QueryView';
import { useServiceQuery } from '../data/useServiceQuery';
import { Screen } from '../screen/Screen';
import { ScreenFooter } from '../screen/ScreenFooter';

interface PartyDetailLayoutProps {
  partyKey: PartyKey;
  /** Returns the ActionTiles that follow Call. */
  renderActions: (party: Party) => ReactNode;
  /** A chip beside the history's title. */
  historyAction?: ReactNode;
  onEdit: () => void;
  onOpenDocument: (documentId: string) => void;
  onRecordPayment: (payment: DebtPayment) => Promise<unknown>;
}

/** The screen of one customer or supplier: balance, actions, history and payment. */
export function PartyDetailLayout({
  partyKey,
  renderActions,
  historyAction,
  onEdit,
  onOpenDocument,
  onRecordPayment,
}: PartyDetailLayoutProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const detail = useServiceQuery(getPartyDetail, partyKey);
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);

  function renderHeader(party: PartyDetail) {
    return (
      <>
        <PartyOverview party={party}>
          <CallTile phone={party.phone} onAddPhone={onEdit} />
          {renderActions(party)}
        </PartyOverview>
        <SectionTitle title={t('customers.history.title')}>
          {historyAction}
          {isOwner && <PartyMenu party={party} />}
        </SectionTitle>
      </>
    );
  }

  return (
    <Screen
      title={detail.data?.name ?? ''}
      actions={<IconButton icon={Pencil} label={t('common.edit')} onPress={onEdit} />}
    >
      <QueryView query={detail}>
        {(party) => (
          <>
            <PartyHistory partyKey={partyKey} header={renderHeader(party)} onOpenDocument={onOpenDocument} />
            {party.balance > 0 && (
              <ScreenFooter>
                <Button label={t('customers.payment.title')} onPress={() => setIsPaymentSheetOpen(true)} />
              </ScreenFooter>
            )}
            {isPaymentSheetOpen && (
              <DebtPaymentSheet
                party={party}
                onSubmit={onRecordPayment}
                onClose={() => setIsPaymentSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
