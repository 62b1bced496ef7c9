import { useSession } from '@/components/contexts';
import { FieldRow } from '@/components/form/FieldRow';
import { VatRateField } from '@/components/form/VatRateField';
import { calculateMargin, type ProductPrices } from '@/domain/margin';
import { useLocalization } from '@/i18n/useLocalization';
import { NumberField } from '@/ui/fields/NumberField';
import { Notice } from '@/ui/Notice';

import type { ProductFieldsProps } from './ProductFieldsProps';
import { CategoryField } from '../categories/CategoryField';

export function PriceFields({ form, product }: ProductFieldsProps) {
  const { t } = useLocalization();
  const { isVatEnabled } = useSession();
  const { salePrice, costPrice, vatRateBasisPoints, isOpenPrice } = form.values;
  const prices = { salePrice: salePrice ?? 0, costPrice: costPrice ?? 0, vatRateBasisPoints };
  const isRevaluation = product && product.quantity > 0 && prices.costPrice !== product.costs?.costPrice;

  function describeMargin(typedPrices: Partial<ProductPrices> = {}) {
    const margin = calculateMargin({ ...prices, ...typedPrices });
    if (!margin) return null;
    return margin.profit < 0
      ? ({ tone: 'yellow', message: t('stock.form.loss', { loss: -margin.profit }) } as const)
      : ({ tone: 'green', message: t('stock.form.margin', margin) } as const);
  }

  const marginNotice = describeMargin();
  return (
    <>
      <FieldRow>
        <NumberField
          kind="money"
          label={t('stock.fields.salePrice')}
          placeholder={isOpenPrice ? t('stock.openPrice') : undefined}
          hint={isVatEnabled ? t('stock.form.includingVat') : undefined}
          getCaption={(price) => describeMargin({ salePrice: price ?? 0 })?.message}
          {...form.getFieldProps('salePrice')}
        />
        <NumberField
          kind="money"
          label={t('stock.fields.costPrice')}
          placeholder={t('common.optional')}
          hint={isVatEnabled ? t('stock.form.excludingVat') : undefined}
          getCaption={(price) => describeMargin({ costPrice: price ?? 0 })?.message}
          {...form.getFieldProps('costPrice')}
        />
      </FieldRow>
      {marginNotice && <Notice {...marginNotice} />}
      {isRevaluation && <Notice tone="blue" message={t('stock.form.revaluationNotice')} />}
      <FieldRow>
        <CategoryField {...form.getFieldProps('categoryId')} />
        {isVatEnabled && <VatRateField {...form.getFieldProps('vatRateBasisPoints')} />}
      </FieldRow>
    </>
  );
}
