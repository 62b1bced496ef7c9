import { useState } from 'react';

import { useIsOwner } from '@/components/contexts';
import { OwnerOnlyState } from '@/components/OwnerOnlyState';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import type { ReportPeriod } from '@/services/reports/reportPeriod';

import { ReportsOverview } from './overview/ReportsOverview';
import { PeriodChip } from './period/PeriodChip';

export function ReportsScreen() {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const [period, setPeriod] = useState<ReportPeriod>('last7Days');
  return (
    <Screen
      title={t('common.tabs.Reports')}
      headerKind="tab"
      actions={isOwner && <PeriodChip period={period} onChange={setPeriod} />}
    >
      {isOwner ? <ReportsOverview period={period} /> : <OwnerOnlyState message={t('reports.ownerOnly')} />}
    </Screen>
  );
}
