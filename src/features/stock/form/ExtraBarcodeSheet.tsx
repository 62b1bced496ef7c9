import { FieldRow } from '@/components/form/FieldRow';
import { useForm } from '@/components/form/useForm';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { barcodeInputSchema, type ProductBarcode } from '@/services/catalog/productInputSchema';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { BarcodeField } from './BarcodeField';

interface ExtraBarcodeSheetProps {
  barcode: ProductBarcode;
  salePrice: Money;
  onSave: (barcode: ProductBarcode) => void;
  /** Omitted for a new barcode. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ExtraBarcodeSheet({ barcode, salePrice, onSave, onRemove, onClose }: ExtraBarcodeSheetProps) {
  const { t, formatMoney } = useLocalization();
  const form = useForm(barcodeInputSchema, barcode);
  const packSizeProps = form.getFieldProps('packSize');

  function saveBarcode(fields: ProductBarcode) {
    onSave(fields);
    onClose();
  }

  function removeBarcode() {
    onRemove?.();
    onClose();
  }

  return (
    <Sheet
      title={t('stock.form.barcodeTitle')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          label={t(onRemove ? 'common.done' : 'common.add')}
          onPress={() => form.submitForm(saveBarcode)}
        />
      }
    >
      <BarcodeField {...form.getFieldProps('code')} />
      <FieldRow>
        <NumberField
          kind="integer"
          label={t('stock.fields.packSize')}
          {...packSizeProps}
          onChange={(packSize) => packSizeProps.onChange(packSize ?? 1)}
        />
        <NumberField
          kind="money"
          label={t('stock.fields.packPrice')}
          placeholder={formatMoney(form.values.packSize * salePrice)}
          {...form.getFieldProps('packPrice')}
        />
      </FieldRow>
      <Text variant="secondary">{t('stock.form.packHint')}</Text>
      {onRemove && <Button variant="danger" label={t('common.remove')} onPress={removeBarcode} />}
    </Sheet>
  );
}
