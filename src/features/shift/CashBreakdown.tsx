import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import { listCashRows } from '@/services/shifts/shiftSummaryRows';
import { RowGroup } from '@/ui/RowGroup';
import { ValueRow } from '@/ui/ValueRow';

interface CashBreakdownProps {
  summary: ShiftSummary;
  /** Further rows at the end of the card. */
  children?: ReactNode;
}

export function CashBreakdown({ summary, children }: CashBreakdownProps) {
  const { t, formatMoney, formatSignedMoney } = useLocalization();
  return (
    <RowGroup>
      <ValueRow label={t('shift.openingFloat')} value={formatMoney(summary.openingFloat)} />
      {listCashRows(summary, t).map(({ key, label, amount }) => (
        <ValueRow key={key} label={label} value={formatSignedMoney(amount)} />
      ))}
      {children}
    </RowGroup>
  );
}
