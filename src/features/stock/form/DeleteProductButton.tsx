import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import { archiveProduct } from '@/services/catalog/archiveProduct';
import { IconButton } from '@/ui/IconButton';
import { RowGroup } from '@/ui/RowGroup';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { useToast } from '@/ui/useToast';
import { ValueRow } from '@/ui/ValueRow';

import type { ProductFieldsProps } from './ProductFieldsProps';

export function DeleteProductButton({ form, product }: Required<ProductFieldsProps>) {
  const { t, formatQuantity, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const removeProduct = useCommand(archiveProduct);
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function deleteProduct() {
    await removeProduct({ productId: product.id });
    showToast(t('stock.delete.done', { productName: product.name }));
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'StockTab', params: { screen: 'Stock', pop: true } }),
    );
  }

  return (
    <>
      <IconButton icon={Trash} label={t('stock.delete.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('stock.delete.title', { productName: product.name })}
          message={t('stock.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => form.runSubmission(deleteProduct)}
          onClose={() => setIsSheetOpen(false)}
        >
          {product.quantity > 0 && (
            <RowGroup>
              <ValueRow
                label={t('stock.delete.quantity')}
                value={formatQuantity(product.quantity, product.unit)}
              />
              <ValueRow label={t('stock.delete.loss')} value={formatMoney(product.costs?.stockValue ?? 0)} />
            </RowGroup>
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
