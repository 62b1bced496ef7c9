import { useBusiness } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import type { ScreenProps } from '@/components/navigation/Routes';
import { useLocalization } from '@/i18n/useLocalization';
import { createProduct } from '@/services/catalog/createProduct';
import { useToast } from '@/ui/useToast';

import { ProductLoader } from '../ProductLoader';
import { EditProductForm } from './EditProductForm';
import { buildProductInput } from './productCommandInputs';
import { ProductForm } from './ProductForm';
import { NEW_PRODUCT_VALUES, type ProductFormOutput } from './productFormValues';

function NewProductForm({ name, barcode }: { name: string; barcode: string }) {
  const { t } = useLocalization();
  const { defaultVatRateBasisPoints } = useBusiness();
  const addProduct = useCommand(createProduct);
  const showToast = useToast();

  async function saveProduct(fields: ProductFormOutput) {
    await addProduct(buildProductInput(fields));
    showToast(t('stock.form.added', { productName: fields.name }));
  }

  return (
    <ProductForm
      title={t('stock.form.newTitle')}
      initialValues={{ ...NEW_PRODUCT_VALUES, name, barcode, vatRateBasisPoints: defaultVatRateBasisPoints }}
      onSave={saveProduct}
    />
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const { t } = useLocalization();
  const { productId, initialName = '', barcode = '' } = route.params ?? {};
  if (productId === undefined) return <NewProductForm name={initialName} barcode={barcode} />;
  return (
    <ProductLoader productId={productId} title={t('stock.form.editTitle')} headerKind="close">
      {(product) => <EditProductForm product={product} />}
    </ProductLoader>
  );
}
