import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import { useState } from 'react';

import { ButtonRow } from '@/components/ButtonRow';
import { HeadlineAmount } from '@/components/HeadlineAmount';
import { useLocalization } from '@/i18n/useLocalization';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import type { CashMovementType } from '@/services/shifts/recordCashMovement';
import { Button } from '@/ui/Button';
import { ScrollContent } from '@/ui/ScrollContent';

import { CashBreakdown } from './CashBreakdown';
import { CashMovementSheet } from './CashMovementSheet';
import { OpenSinceBadge } from './OpenSinceBadge';
import { SalesBreakdown } from './SalesBreakdown';

const MOVEMENT_BUTTONS = [
  { type: 'cashIn', icon: BanknoteArrowDown },
  { type: 'cashOut', icon: BanknoteArrowUp },
] as const;

export function OpenShiftContent({ summary }: { summary: ShiftSummary }) {
  const { t, formatMoney } = useLocalization();
  const [movementType, setMovementType] = useState<CashMovementType | null>(null);
  return (
    <ScrollContent>
      <HeadlineAmount label={t('shift.expectedInDrawer')} value={formatMoney(summary.expectedCash)}>
        <OpenSinceBadge openedAt={summary.openedAt} />
      </HeadlineAmount>
      <ButtonRow>
        {MOVEMENT_BUTTONS.map(({ type, icon }) => (
          <Button
            key={type}
            icon={icon}
            label={t(`shift.${type}`)}
            variant="secondary"
            onPress={() => setMovementType(type)}
          />
        ))}
      </ButtonRow>
      <CashBreakdown summary={summary} />
      <SalesBreakdown summary={summary} />
      {movementType && (
        <CashMovementSheet
          type={movementType}
          expectedCash={summary.expectedCash}
          onClose={() => setMovementType(null)}
        />
      )}
    </ScrollContent>
  );
}
