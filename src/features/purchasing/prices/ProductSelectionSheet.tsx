import { xor } from 'es-toolkit/array';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { ProductIcon } from '@/components/product/ProductIcon';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/fields/SearchField';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { NoResults } from '@/ui/NoResults';
import { Sheet } from '@/ui/sheets/Sheet';
import { useTheme } from '@/ui/theme';

interface ProductSelectionSheetProps {
  initialProductIds: string[];
  /** The caller closes the sheet. */
  onSubmit: (productIds: string[]) => void;
  onClose: () => void;
}

export function ProductSelectionSheet({ initialProductIds, onSubmit, onClose }: ProductSelectionSheetProps) {
  const { t, formatUnitPrice } = useLocalization();
  const theme = useTheme();
  const [query, setQuery] = useState('');
  const [productIds, setProductIds] = useState(initialProductIds);
  const products = usePagedQuery(listProducts, { query });

  function renderProduct(product: ProductSummary) {
    const isSelected = productIds.includes(product.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<ProductIcon product={product} />}
        title={product.name}
        subtitle={
          product.isOpenPrice ? t('sell.typePrice') : formatUnitPrice(product.salePrice, product.unit)
        }
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={26}
            color={isSelected ? theme.primary : theme.inputBorder}
          />
        }
        onPress={() => setProductIds((currentIds) => xor(currentIds, [product.id]))}
      />
    );
  }

  return (
    <Sheet
      title={t('purchasing.prices.selectionScope')}
      onClose={onClose}
      isFullHeight
      hasUnsavedChanges={xor(productIds, initialProductIds).length > 0}
      footer={
        <Button
          label={`${t('common.done')} · ${t('common.productCount', { count: productIds.length })}`}
          disabled={productIds.length === 0}
          onPress={() => onSubmit(productIds)}
        />
      }
    >
      <ScreenToolbar>
        <SearchField label={t('sell.search')} value={query} onChange={setQuery} />
      </ScreenToolbar>
      <PagedList
        query={products}
        getRowKey={(product) => product.id}
        renderRow={renderProduct}
        emptyState={<NoResults />}
      />
    </Sheet>
  );
}
