import { useSession } from '@/components/contexts';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { SupplierField } from '@/components/supplier/SupplierField';
import { DELIVERY_METHODS, priceDeliveryLine } from '@/domain/deliveryPricing';
import { useLocalization } from '@/i18n/useLocalization';
import { NumberField } from '@/ui/fields/NumberField';
import { SelectField } from '@/ui/fields/SelectField';
import { RowGroup } from '@/ui/RowGroup';
import { ValueRow } from '@/ui/ValueRow';

import type { AdjustmentFieldsProps } from './adjustmentForm';

export function ReceivedGoodsFields({ form, product }: AdjustmentFieldsProps) {
  const { t, formatMoney } = useLocalization();
  const { isVatEnabled } = useSession();
  const expiryDateProps = form.getFieldProps('expiryDate');
  const costPrice = product.costs?.costPrice ?? 0;
  const { quantity, unitCost } = form.values;
  const { netAmount, vatAmount } = priceDeliveryLine(
    { ...product, quantity: quantity ?? 0, unitCost, costPrice, fixedAmount: null },
    false,
  );

  return (
    <>
      <FieldRow>
        <NumberField
          kind="money"
          label={t('stock.adjust.unitCost')}
          placeholder={formatMoney(costPrice)}
          hint={isVatEnabled ? t('stock.form.excludingVat') : undefined}
          {...form.getFieldProps('unitCost')}
        />
        <DateField
          label={t('stock.fields.expiryDate')}
          onClear={() => expiryDateProps.onChange(null)}
          {...expiryDateProps}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          label={t('stock.adjust.payment')}
          options={DELIVERY_METHODS.map((value) => ({ value, label: t(`purchasing.methods.${value}`) }))}
          {...form.getFieldProps('method')}
        />
        <SupplierField {...form.getFieldProps('supplierId')} />
      </FieldRow>
      {netAmount > 0 && (
        <RowGroup>
          {vatAmount > 0 && <ValueRow label={t('common.vat')} value={formatMoney(vatAmount)} />}
          <ValueRow label={t('common.total')} value={formatMoney(netAmount + vatAmount)} isTotal />
        </RowGroup>
      )}
    </>
  );
}
