import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { listCountedProducts } from '@/services/stockCounts/countedProducts';
import { ListRow } from '@/ui/ListRow';
import { StatusMessage } from '@/ui/StatusMessage';

import { DifferenceBadge } from './DifferenceBadge';

export function CountedProductList({ onSelect }: { onSelect: (product: ProductSummary) => unknown }) {
  const { t, formatQuantity } = useLocalization();
  const products = usePagedQuery(listCountedProducts, {});
  return (
    <PagedList
      query={products}
      getRowKey={(product) => product.id}
      emptyState={
        <StatusMessage
          icon={ScanBarcode}
          tone="green"
          title={t('purchasing.count.emptyTitle')}
          message={t('purchasing.count.emptyMessage')}
        />
      }
      renderRow={(product) => (
        <ListRow
          leading={<ProductIcon product={product} />}
          title={product.name}
          subtitle={t('purchasing.count.expected', {
            quantity: formatQuantity(product.expectedQuantity, product.unit),
          })}
          value={formatQuantity(product.countedQuantity, product.unit)}
          detail={<DifferenceBadge product={product} />}
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}
