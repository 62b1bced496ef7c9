import { useServiceQuery } from '@/components/data/useServiceQuery';
import { STOCK_FILTERS, type StockFilter } from '@/domain/stockStatus';
import { useLocalization } from '@/i18n/useLocalization';
import { getStockFilterCounts } from '@/services/stock/getStockFilterCounts';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';

import { STATUS_TONES } from '../useStatusLabels';
import type { ListCriteria } from './useListCriteria';

interface StockFilterChipsProps {
  criteria: ListCriteria;
  onChange: (filter: StockFilter) => void;
}

export function StockFilterChips({ criteria, onChange }: StockFilterChipsProps) {
  const { t, formatInteger } = useLocalization();
  const { categoryId } = criteria;
  // The catalog's counts keep the chips' widths while a category's counts load.
  const { data: catalogCounts } = useServiceQuery(getStockFilterCounts, {});
  const { data: counts = catalogCounts } = useServiceQuery(
    getStockFilterCounts,
    categoryId ? { categoryId } : {},
  );

  function describeFilter(filter: StockFilter) {
    const label = t(`stock.filters.${filter}`);
    // The counts read the whole catalog, so the list does not wait for them.
    if (!counts) return { label };
    const countText = formatInteger(counts[filter]);
    if (filter === 'all') return { label: `${label} ${countText}` };
    return counts[filter] === 0
      ? { label }
      : { label, badge: { label: countText, tone: STATUS_TONES[filter] } };
  }

  return (
    <ChipRow>
      {STOCK_FILTERS.map((filter) => (
        <Chip
          key={filter}
          isSelected={filter === criteria.filter}
          onPress={() => onChange(filter)}
          {...describeFilter(filter)}
        />
      ))}
    </ChipRow>
  );
}
