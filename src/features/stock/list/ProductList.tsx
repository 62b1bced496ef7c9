import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';

import { NoMatchingProducts } from './NoMatchingProducts';
import { StockRow } from './StockRow';
import type { ListCriteria } from './useListCriteria';

interface ProductListProps {
  criteria: ListCriteria;
  onClearFilters: () => void;
}

export function ProductList({ criteria, onClearFilters }: ProductListProps) {
  const { t } = useLocalization();
  const products = usePagedQuery(listProducts, criteria);
  const { query, filter, categoryId } = criteria;
  return (
    <PagedList
      // A new key resets the scroll position. It does not change on each keystroke, which would remount the rows.
      key={`${filter}:${categoryId}:${query === ''}`}
      query={products}
      getRowKey={(product) => product.id}
      renderRow={(product) => <StockRow product={product} />}
      getSectionTitle={filter === 'all' ? undefined : () => t(`stock.filterTitles.${filter}`)}
      emptyState={
        products.isPlaceholderData ? undefined : (
          <NoMatchingProducts criteria={criteria} onClearFilters={onClearFilters} />
        )
      }
    />
  );
}
