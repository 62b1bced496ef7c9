import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { OpenShiftSheet } from '@/components/shift/OpenShiftSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { findOpenShift } from '@/services/shifts/currentShift';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';

import { Register } from './Register';
import { ShiftChip } from './ShiftChip';

export function SellScreen({ navigation }: ScreenProps<'Sell'>) {
  const { t } = useLocalization();
  const shiftQuery = useServiceQuery(findOpenShift);
  const shift = shiftQuery.data;
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);

  const actions = (
    <>
      {shift && <ShiftChip openedAt={shift.openedAt} onPress={() => navigation.navigate('Shift')} />}
      {shift === null && (
        <IconButton
          icon={History}
          label={t('shift.history')}
          onPress={() => navigation.navigate('ShiftHistory')}
        />
      )}
      <IconButton
        icon={ReceiptText}
        label={t('sales.history')}
        onPress={() => navigation.navigate('SalesHistory')}
      />
    </>
  );
  const closedState = (
    <EmptyState
      icon={Store}
      accentIcons={[Coins, Banknote, ShoppingBasket]}
      title={t('sell.noShiftTitle')}
      message={t('sell.noShiftMessage')}
    >
      <Button label={t('shift.open')} onPress={() => setIsShiftSheetOpen(true)} />
      <BackupReminder />
    </EmptyState>
  );

  return (
    <Screen title={t('common.tabs.Sell')} headerKind="tab" actions={actions} isFullWidth={Boolean(shift)}>
      <QueryView query={shiftQuery}>{(openShift) => (openShift ? <Register /> : closedState)}</QueryView>
      {isShiftSheetOpen && <OpenShiftSheet onClose={() => setIsShiftSheetOpen(false)} />}
    </Screen>
  );
}
