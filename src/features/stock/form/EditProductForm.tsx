import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { updateProduct } from '@/services/catalog/updateProduct';

import { buildProductUpdate } from './productCommandInputs';
import { ProductForm } from './ProductForm';
import { toFormValues } from './productFormValues';

export function EditProductForm({ product }: { product: ProductDetail }) {
  const { t } = useLocalization();
  const { clock } = useDependencies();
  const saveProduct = useCommand(updateProduct);
  // Edits are relative to the product as the form first showed it, whatever a refetch returns.
  const [snapshot] = useState(() => ({ product, readAt: clock.getTime() }));
  return (
    <ProductForm
      title={t('stock.form.editTitle')}
      product={snapshot.product}
      initialValues={toFormValues(snapshot.product)}
      onSave={(fields) => saveProduct(buildProductUpdate(fields, snapshot))}
    />
  );
}
