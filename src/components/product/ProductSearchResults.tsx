import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { ListRow } from '@/ui/ListRow';
import { NoResults } from '@/ui/NoResults';

import { ProductIcon } from './ProductIcon';
import { PagedList } from '../data/PagedList';
import { usePagedQuery } from '../data/useServiceQuery';

type SelectProduct = (product: ProductSummary) => unknown;

const ResultRow = memo(function ResultRow({
  product,
  onSelect,
}: {
  product: ProductSummary;
  onSelect: SelectProduct;
}) {
  const { t, formatUnitPrice, formatQuantity } = useLocalization();
  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={
        product.tracksStock
          ? t('sell.inStock', { quantity: formatQuantity(product.quantity, product.unit) })
          : ''
      }
      value={product.isOpenPrice ? t('sell.typePrice') : formatUnitPrice(product.salePrice, product.unit)}
      onPress={() => onSelect(product)}
    />
  );
});

interface ProductSearchResultsProps {
  query: string;
  onSelect: SelectProduct;
  /** Offered when nothing matches. */
  emptyAction?: ReactNode;
}

export function ProductSearchResults({ query, onSelect, emptyAction }: ProductSearchResultsProps) {
  const products = usePagedQuery(listProducts, { query });
  // With a stable handler, a keystroke does not re-render the rows of the previous query.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });
  const selectProduct = useCallback<SelectProduct>((product) => onSelectRef.current(product), []);
  return (
    <PagedList
      query={products}
      getRowKey={(product) => product.id}
      emptyState={<NoResults>{emptyAction}</NoResults>}
      renderRow={(product) => <ResultRow product={product} onSelect={selectProduct} />}
    />
  );
}
