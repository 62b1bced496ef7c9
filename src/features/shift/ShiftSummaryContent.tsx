import type { ReactNode } from 'react';

import { HeadlineAmount } from '@/components/HeadlineAmount';
import { useLocalization } from '@/i18n/useLocalization';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { SectionTitle } from '@/ui/SectionTitle';
import { ValueRow } from '@/ui/ValueRow';

import { CashBreakdown } from './CashBreakdown';
import { SalesBreakdown } from './SalesBreakdown';
import { describeShiftStatus } from './shiftStatusBadges';
import { useShiftDeviceName } from './useShiftDeviceName';

interface ShiftSummaryContentProps {
  summary: ShiftSummary;
  /** Shown below the headline amount. */
  notice: ReactNode;
}

export function ShiftSummaryContent({ summary, notice }: ShiftSummaryContentProps) {
  const { t, formatMoney, formatSignedMoney, formatDateTime } = useLocalization();
  const getDeviceName = useShiftDeviceName();
  const deviceName = getDeviceName(summary);
  const { expectedCash, countedCash, difference, closedAt, closingNote } = summary;
  return (
    <ScrollContent>
      <HeadlineAmount
        label={t(countedCash === null ? 'shift.expectedInDrawer' : 'shift.countedCash')}
        value={formatMoney(countedCash ?? expectedCash)}
      >
        <Badge {...describeShiftStatus(summary, t)} />
      </HeadlineAmount>
      {notice}
      <CashBreakdown summary={summary}>
        <ValueRow label={t('shift.expectedCash')} value={formatMoney(expectedCash)} isTotal />
        {difference !== null && (
          <ValueRow label={t('shift.difference')} value={formatSignedMoney(difference)} isTotal />
        )}
      </CashBreakdown>
      <SalesBreakdown summary={summary} />
      <SectionTitle title={t('shift.numberedTitle', { shiftNumber: summary.shiftNumber })} />
      <RowGroup>
        {deviceName !== null && <ValueRow label={t('shift.device')} value={deviceName} />}
        <ValueRow label={t('shift.opened')} value={formatDateTime(summary.openedAt)} />
        {closedAt !== null && <ValueRow label={t('shift.closed')} value={formatDateTime(closedAt)} />}
        {Boolean(closingNote) && <ListRow title={t('common.note')} subtitle={closingNote} />}
      </RowGroup>
    </ScrollContent>
  );
}
