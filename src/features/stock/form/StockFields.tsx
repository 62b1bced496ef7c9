import { sumBy } from 'es-toolkit/math';

import { FieldRow } from '@/components/form/FieldRow';
import { UNITS } from '@/domain/quantity';
import { useLocalization } from '@/i18n/useLocalization';
import { NumberField } from '@/ui/fields/NumberField';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { BatchesField } from './BatchesField';
import type { ProductFieldsProps } from './ProductFieldsProps';

export function StockFields({ form, product }: ProductFieldsProps) {
  const { t, formatQuantity } = useLocalization();
  const { unit, batches, tracksStock } = form.values;
  const datedQuantity = sumBy(batches, (batch) => batch.quantity ?? 0);
  const defaultQuantity = product?.quantity ?? datedQuantity;
  const quantity = form.values.quantity ?? defaultQuantity;

  return (
    <>
      <SectionTitle title={t('common.tabs.Stock')} />
      <SegmentedControl
        label={t('stock.fields.unit')}
        options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        {...form.getFieldProps('unit')}
      />
      {tracksStock && (
        <>
          <FieldRow>
            <NumberField
              kind={unit}
              label={t('common.quantity')}
              placeholder={formatQuantity(defaultQuantity, unit)}
              hint={product && quantity !== product.quantity ? t('stock.form.countHint') : undefined}
              {...form.getFieldProps('quantity')}
            />
            <NumberField
              kind={unit}
              label={t('stock.fields.lowStockThreshold')}
              placeholder={t('common.optional')}
              getCaption={() => t('stock.form.thresholdHint')}
              {...form.getFieldProps('lowStockThreshold')}
            />
          </FieldRow>
          <BatchesField
            unit={unit}
            undatedQuantity={quantity - datedQuantity}
            {...form.getFieldProps('batches')}
          />
        </>
      )}
    </>
  );
}
