import CircleCheck from 'lucide-react-native/icons/circle-check';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { listUncountedProducts } from '@/services/stockCounts/stockCountProgress';
import { ListRow } from '@/ui/ListRow';
import { StatusMessage } from '@/ui/StatusMessage';

export function UncountedProductList({ onSelect }: { onSelect: (product: ProductSummary) => unknown }) {
  const { t, formatQuantity } = useLocalization();
  const products = usePagedQuery(listUncountedProducts, {});
  return (
    <PagedList
      query={products}
      getRowKey={(product) => product.id}
      emptyState={<StatusMessage icon={CircleCheck} tone="green" title={t('purchasing.count.nothingLeft')} />}
      renderRow={(product) => (
        <ListRow
          leading={<ProductIcon product={product} />}
          title={product.name}
          subtitle={t('purchasing.count.expected', {
            quantity: formatQuantity(product.quantity, product.unit),
          })}
          hasChevron
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}
