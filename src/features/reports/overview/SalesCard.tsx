import { StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import type { SalesOverview } from '@/services/reports/queries/getSalesOverview';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { HeadlineFigure } from '../HeadlineFigure';
import { SalesBarChart } from './SalesBarChart';

function ChangeBadge({ overview: { totalSales, previousSales } }: { overview: SalesOverview }) {
  const { formatPercentText } = useLocalization();
  const percentage = Math.round((100 * (totalSales - previousSales)) / previousSales);
  const magnitude = formatPercentText(String(Math.abs(percentage)));
  if (percentage === 0) return <Badge label={magnitude} tone="neutral" />;
  return percentage > 0 ? (
    <Badge label={`↑ ${magnitude}`} tone="green" />
  ) : (
    <Badge label={`↓ ${magnitude}`} tone="red" />
  );
}

export function SalesCard({ overview }: { overview: SalesOverview }) {
  const { t, formatMoney } = useLocalization();
  const hasComparison = overview.previousSales > 0;
  return (
    <Card style={styles.card}>
      <HeadlineFigure label={t('reports.columns.totalSales')} value={formatMoney(overview.totalSales)}>
        {hasComparison && <ChangeBadge overview={overview} />}
      </HeadlineFigure>
      {hasComparison && (
        <Text variant="label" weight={400}>
          {t(overview.isUnfinished ? 'reports.overview.partialComparison' : 'reports.overview.comparison', {
            amount: overview.previousSales,
          })}
        </Text>
      )}
      <SalesBarChart chart={overview.chart} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 12 } });
