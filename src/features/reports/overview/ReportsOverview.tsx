import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { FigureTiles } from '@/components/FigureTiles';
import { roundToStep, type Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { listUncostedNotices } from '@/services/reports/definitions/listUncostedNotices';
import { getSalesOverview } from '@/services/reports/queries/getSalesOverview';
import type { ReportPeriod } from '@/services/reports/reportPeriod';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

import { ReportMenu } from './ReportMenu';
import { SalesCard } from './SalesCard';

export function ReportsOverview({ period }: { period: ReportPeriod }) {
  const { t, currencyExponent, formatShortMoney, formatInteger } = useLocalization();
  const overviewQuery = useServiceQuery(getSalesOverview, { period });
  const formatWholeMoney = (amount: Money) => formatShortMoney(roundToStep(amount, 10 ** currencyExponent));
  return (
    <QueryView query={overviewQuery}>
      {(overview) => (
        <ScrollContent>
          <SalesCard overview={overview} />
          <FigureTiles
            figures={[
              { label: t('reports.columns.profit'), value: formatWholeMoney(overview.profit) },
              { label: t('reports.columns.saleCount'), value: formatInteger(overview.saleCount) },
              { label: t('reports.overview.owed'), value: formatWholeMoney(overview.owedAmount) },
            ]}
          />
          {listUncostedNotices([overview], t).map((notice) => (
            <Text key={notice.message} variant="label" weight={400} align="center">
              {notice.message}
            </Text>
          ))}
          <ReportMenu period={period} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
