import { useLocalization } from '@/i18n/useLocalization';
import { SelectField } from '@/ui/fields/SelectField';

import type { AdjustmentFieldsProps } from './adjustmentForm';

export function BatchSelectField({ form, product }: AdjustmentFieldsProps) {
  const { t, formatDate, formatQuantity } = useLocalization();
  const batchOptions = product.batches.map(({ expiryDate, quantity }) => ({
    value: expiryDate,
    label: formatDate(expiryDate),
    description: `${t('stock.detail.inStock')}: ${formatQuantity(quantity, product.unit)}`,
  }));
  return (
    <SelectField
      label={t('stock.adjust.batch')}
      options={[{ value: null, label: t('stock.adjust.earliestBatch') }, ...batchOptions]}
      {...form.getFieldProps('batchDate')}
    />
  );
}
