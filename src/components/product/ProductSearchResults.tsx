import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { ListRow } from '@/ui/ListRow';
import { NoResults } from '@/ui/NoResults';

import { ProductIcon } from './ProductIcon';
import { PagedList } from '../data/PagedList';
import { usePagedQuery } from '../data/useServiceQuery';

interface ProductSearchResultsProps {
  query: string;
  onSelect: (product: ProductSummary) => unknown;
  /** Offered when nothing matches. */
  emptyAction?: ReactNode;
}

export function ProductSearchResults({ query, onSelect, emptyAction }: ProductSearchResultsProps) {
  const { t, formatUnitPrice, formatQuantity } = useLocalization();
  const products = usePagedQuery(listProducts, { query });
  return (
    <PagedList
      query={products}
      getRowKey={(product) => product.id}
      emptyState={<NoResults>{emptyAction}</NoResults>}
      renderRow={(product) => (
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
      )}
    />
  );
}
