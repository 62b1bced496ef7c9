import * as v from 'valibot';

import { parseScaleLabel } from '@/domain/scaleLabel';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import { listScaleLabelLayouts } from '@/services/business/scaleLabelLayouts';
import { createProduct } from '@/services/catalog/createProduct';
import { productInputSchema } from '@/services/catalog/productInputSchema';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { TextField } from '@/ui/fields/TextField';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

import { useBusiness } from '../contexts';
import { useProductLimit } from './useProductLimit';
import { useCommand } from '../data/useCommand';
import { useServiceQuery } from '../data/useServiceQuery';
import { useForm } from '../form/useForm';
import { VatRateChips } from '../form/VatRateChips';

const formSchema = v.pick(productInputSchema, ['name', 'vatRateBasisPoints']);

interface QuickProductSheetProps {
  barcode?: string;
  initialName?: string;
  /** Called after onClose, so that it can open another sheet. */
  onCreate: (product: ProductSummary) => unknown;
  onClose: () => void;
}

/** Creates a product from a name and a price, without leaving the current task. */
export function QuickProductSheet({ barcode, initialName = '', onCreate, onClose }: QuickProductSheetProps) {
  const { t } = useLocalization();
  const saveProduct = useCommand(createProduct);
  const priceInput = useKeypadInput('money');
  const form = useForm(formSchema, {
    name: initialName,
    vatRateBasisPoints: useBusiness().defaultVatRateBasisPoints,
  });
  const { runWithinLimit, upgradeSheet } = useProductLimit();
  const { data: layouts = [] } = useServiceQuery(listScaleLabelLayouts);
  const scaleLabel = barcode ? parseScaleLabel(barcode, layouts) : null;

  function formatCaption(): string {
    if (scaleLabel) return t('sell.pricePer.kg');
    return barcode ? `${t('sell.salePrice')} · ${isolateLeftToRight(barcode)}` : t('sell.salePrice');
  }

  async function submitProduct(fields: v.InferOutput<typeof formSchema>, salePrice: number) {
    // A scale label differs with each weight, so only its item code identifies the product.
    const codeFields = scaleLabel
      ? ({ sku: scaleLabel.itemCode, unit: 'kg' } as const)
      : { barcodes: barcode ? [{ code: barcode }] : [] };
    const product = await saveProduct({ ...fields, ...codeFields, salePrice });
    onClose();
    await onCreate(product);
  }

  return (
    <KeypadSheet
      title={t('sell.createProduct')}
      input={priceInput}
      caption={formatCaption()}
      submitLabel={t('common.save')}
      hasUnsavedChanges={form.isDirty}
      onSubmit={(salePrice) =>
        form.submitForm((fields) => runWithinLimit(() => submitProduct(fields, salePrice)))
      }
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        autoFocus={initialName === ''}
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <VatRateChips {...form.getFieldProps('vatRateBasisPoints')} />
      {upgradeSheet}
    </KeypadSheet>
  );
}
