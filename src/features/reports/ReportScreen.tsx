import { useState } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { buildReport } from '@/services/reports/buildReport';
import { createDayRange, resolvePeriod, type ReportPeriod } from '@/services/reports/reportPeriod';
import { Chip } from '@/ui/Chip';
import { layoutStyles } from '@/ui/layoutStyles';

import { ExportFooter } from './ExportFooter';
import { LedgerAccountView } from './LedgerAccountView';
import { DayPager } from './period/DayPager';
import { PeriodChip } from './period/PeriodChip';
import { ReportView } from './ReportView';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { reportId, period, account } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const [isGrouped, setIsGrouped] = useState(false);
  const periodRange = resolvePeriod(period, useCurrentDate());
  const coversOneDay = reportId === 'endOfDay' || reportId === 'stockValue';
  const range = coversOneDay ? createDayRange(periodRange.endDate) : periodRange;
  const reportQuery = useServiceQuery(buildReport, { reportId, range, isGrouped, account }, localization);
  const setPeriod = (nextPeriod: ReportPeriod) => navigation.setParams({ period: nextPeriod });

  return (
    <Screen title={account ? t(`reports.accounts.${account}`) : t(`reports.titles.${reportId}`)}>
      <ScreenToolbar>
        {coversOneDay ? (
          <DayPager date={range.endDate} onChange={(date) => setPeriod(createDayRange(date))} />
        ) : (
          <View style={layoutStyles.row}>
            <PeriodChip period={period} onChange={setPeriod} />
            {reportId === 'productSales' && (
              <Chip
                isLarge
                label={t('reports.tables.byCategory')}
                isSelected={isGrouped}
                onPress={() => setIsGrouped(!isGrouped)}
              />
            )}
          </View>
        )}
      </ScreenToolbar>
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            {account ? (
              <LedgerAccountView report={report} account={account} period={period} />
            ) : (
              <ReportView report={report} period={period} />
            )}
            {report.tables.length > 0 && <ExportFooter report={report} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
