import { useNavigation } from '@react-navigation/native';

import { useCommand } from '@/components/data/useCommand';
import { FormScreen } from '@/components/form/FormScreen';
import { NoteField } from '@/components/form/NoteField';
import { useForm } from '@/components/form/useForm';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ProductIcon } from '@/components/product/ProductIcon';
import type { Quantity } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { NumberField } from '@/ui/fields/NumberField';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { ProductLoader } from '../ProductLoader';
import {
  ADJUSTMENT_REASONS,
  adjustmentSchema,
  calculateAdjustedQuantity,
  createAdjustmentValues,
  type Adjustment,
} from './adjustmentForm';
import { BatchSelectField } from './BatchSelectField';
import { ReceivedGoodsFields } from './ReceivedGoodsFields';
import { recordAdjustment } from './recordAdjustment';

function StockAdjustForm({ product }: { product: ProductDetail }) {
  const { t, formatQuantity, formatSignedQuantity } = useLocalization();
  const navigation = useNavigation();
  const adjustStock = useCommand(recordAdjustment);
  const form = useForm(adjustmentSchema, createAdjustmentValues(product));
  const { reason } = form.values;

  function describeResult(typedQuantity: Quantity | null) {
    if (typedQuantity === null) return undefined;
    const quantity = calculateAdjustedQuantity(product.quantity, reason, typedQuantity);
    return t('stock.adjust.result', {
      quantity: formatQuantity(quantity, product.unit),
      difference: formatSignedQuantity(quantity - product.quantity, product.unit),
    });
  }

  async function saveAdjustment(adjustment: Adjustment) {
    await adjustStock(product.id, adjustment);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('stock.adjust.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={() => form.submitForm(saveAdjustment)}
    >
      <RowGroup>
        <ListRow
          leading={<ProductIcon product={product} />}
          title={product.name}
          value={formatQuantity(product.quantity, product.unit)}
          detail={t('stock.detail.inStock')}
        />
      </RowGroup>
      <SegmentedControl
        label={t('stock.adjust.reason')}
        options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.adjust.reasons.${value}`) }))}
        {...form.getFieldProps('reason')}
      />
      <NumberField
        kind={product.unit}
        label={t(`stock.adjust.quantities.${reason}`)}
        hint={describeResult(form.values.quantity)}
        getCaption={describeResult}
        {...form.getFieldProps('quantity')}
      />
      {reason === 'receive' && <ReceivedGoodsFields form={form} product={product} />}
      {reason === 'damage' && product.batches.length > 1 && (
        <BatchSelectField form={form} product={product} />
      )}
      <NoteField {...form.getFieldProps('note')} />
    </FormScreen>
  );
}

export function StockAdjustScreen({ route }: ScreenProps<'StockAdjust'>) {
  const { t } = useLocalization();
  return (
    <ProductLoader productId={route.params.productId} title={t('stock.adjust.title')} headerKind="close">
      {(product) => <StockAdjustForm product={product} />}
    </ProductLoader>
  );
}
