import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { OpenShiftSheet } from '@/components/shift/OpenShiftSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NoShiftState() {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <EmptyState
      icon={Banknote}
      accentIcons={[Coins, Clock, ReceiptText]}
      title={t('shift.noShift.title')}
      message={t('shift.noShift.message')}
    >
      <Button label={t('shift.open')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <OpenShiftSheet onClose={() => setIsSheetOpen(false)} />}
    </EmptyState>
  );
}
