import { useNavigation } from '@react-navigation/native';

import { FormScreen } from '@/components/form/FormScreen';
import { useForm } from '@/components/form/useForm';
import { useProductLimit } from '@/components/product/useProductLimit';
import { DomainError, hasErrorCode } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { TextField } from '@/ui/fields/TextField';

import { BarcodeField } from './BarcodeField';
import { DeleteProductButton } from './DeleteProductButton';
import { OptionalFields } from './OptionalFields';
import { PriceFields } from './PriceFields';
import { productFormSchema, type ProductFormOutput, type ProductFormValues } from './productFormValues';
import { StockFields } from './StockFields';

interface ProductFormProps {
  title: string;
  /** The stored product. Omitted for a new one. */
  product?: ProductDetail;
  initialValues: ProductFormValues;
  onSave: (fields: ProductFormOutput) => Promise<unknown>;
}

export function ProductForm({ title, product, initialValues, onSave }: ProductFormProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const form = useForm(productFormSchema, initialValues);
  const { runWithinLimit, upgradeSheet } = useProductLimit();

  async function saveFields(fields: ProductFormOutput) {
    try {
      await onSave(fields);
    } catch (error) {
      if (!hasErrorCode(error, 'barcodeInUse')) throw error;
      // The service has one list of barcodes, which the form splits into two fields.
      const field = error.parameters.barcode === fields.barcode ? 'barcode' : 'extraBarcodes';
      throw new DomainError(error.code, { ...error.parameters, field });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      actions={product && <DeleteProductButton form={form} product={product} />}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={() => runWithinLimit(() => form.submitForm(saveFields))}
    >
      <TextField
        label={t('common.name')}
        autoFocus={initialValues.name === ''}
        {...form.getFieldProps('name')}
      />
      <BarcodeField placeholder={t('common.optional')} {...form.getFieldProps('barcode')} />
      <PriceFields form={form} product={product} />
      <StockFields form={form} product={product} />
      <OptionalFields form={form} product={product} />
      {upgradeSheet}
    </FormScreen>
  );
}
