import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ProductPickerSheet } from '@/components/product/ProductPickerSheet';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { getReorderList } from '@/services/reorder/getReorderList';
import { IconButton } from '@/ui/IconButton';

import { ReorderLines } from './ReorderLines';
import { ReorderQuantitySheet } from './ReorderQuantitySheet';

export function ReorderListScreen() {
  const { t } = useLocalization();
  const listQuery = useServiceQuery(getReorderList);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedProduct, setEditedProduct] = useState<ProductSummary | null>(null);

  function editProduct(product: ProductSummary) {
    setIsPickerOpen(false);
    setEditedProduct(product);
  }

  return (
    <Screen
      title={t('purchasing.reorder.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('purchasing.reorder.addProduct')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <QueryView query={listQuery}>{(list) => <ReorderLines list={list} onSelect={editProduct} />}</QueryView>
      {isPickerOpen && <ProductPickerSheet onSelect={editProduct} onClose={() => setIsPickerOpen(false)} />}
      {editedProduct && (
        <ReorderQuantitySheet
          product={editedProduct}
          line={listQuery.data?.lines.find((line) => line.id === editedProduct.id)}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </Screen>
  );
}
