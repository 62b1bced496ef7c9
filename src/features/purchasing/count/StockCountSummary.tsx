import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { HeadlineAmount } from '@/components/HeadlineAmount';
import { useLocalization } from '@/i18n/useLocalization';
import type { StockCountReview } from '@/services/stockCounts/reviewStockCount';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { useTheme } from '@/ui/theme';
import { ValueRow } from '@/ui/ValueRow';

function sumValueDifferences(differences: StockCountReview['differences']) {
  return sumBy(differences, (difference) => difference.valueDifference);
}

export function StockCountSummary({ review }: { review: StockCountReview }) {
  const { t, formatSignedMoney } = useLocalization();
  const theme = useTheme();
  const [shortages, surpluses] = partition(review.differences, (line) => line.quantityDifference < 0);
  const netValue = sumValueDifferences(review.differences);
  const formatProductCount = (count: number) => t('common.productCount', { count });

  function renderTotalRow(label: string, differences: StockCountReview['differences']) {
    if (differences.length === 0) return null;
    return (
      <ValueRow
        label={`${label} · ${formatProductCount(differences.length)}`}
        value={formatSignedMoney(sumValueDifferences(differences))}
      />
    );
  }

  return (
    <>
      <HeadlineAmount
        label={t('purchasing.count.netDifference')}
        value={formatSignedMoney(netValue)}
        valueColor={netValue < 0 ? theme.tones.red.text : undefined}
      />
      <RowGroup>
        {renderTotalRow(t('purchasing.count.shortage'), shortages)}
        {renderTotalRow(t('purchasing.count.surplus'), surpluses)}
        <ValueRow
          label={t('purchasing.count.noDifference')}
          value={formatProductCount(review.matchingProductCount)}
        />
      </RowGroup>
      {review.uncountedProductCount > 0 && (
        <Notice
          tone="blue"
          message={t('purchasing.count.uncountedNotice', { count: review.uncountedProductCount })}
        />
      )}
    </>
  );
}
