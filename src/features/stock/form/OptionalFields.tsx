import { FieldRow } from '@/components/form/FieldRow';
import { SupplierField } from '@/components/supplier/SupplierField';
import { useLocalization } from '@/i18n/useLocalization';
import { TextField } from '@/ui/fields/TextField';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { SwitchRow } from '@/ui/SwitchRow';

import { ExtraBarcodesField } from './ExtraBarcodesField';
import { IconField } from './IconField';
import type { ProductFieldsProps } from './ProductFieldsProps';

export function OptionalFields({ form, product }: ProductFieldsProps) {
  const { t, formatQuantity } = useLocalization();
  const { unit, salePrice, categoryId, tracksStock } = form.values;
  return (
    <>
      <SectionTitle title={t('stock.form.moreOptions')} />
      <FieldRow>
        <TextField
          label={t('stock.fields.sku')}
          placeholder={t('common.optional')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('sku')}
        />
        <IconField categoryId={categoryId} {...form.getFieldProps('icon')} />
      </FieldRow>
      <SupplierField {...form.getFieldProps('supplierId')} />
      <ExtraBarcodesField unit={unit} salePrice={salePrice ?? 0} {...form.getFieldProps('extraBarcodes')} />
      <RowGroup>
        <SwitchRow
          title={t('stock.form.favorite')}
          subtitle={t('stock.form.favoriteHint')}
          {...form.getFieldProps('isFavorite')}
        />
        <SwitchRow
          title={t('stock.openPrice')}
          subtitle={t('stock.form.openPriceHint')}
          {...form.getFieldProps('isOpenPrice')}
        />
        <SwitchRow
          title={t('stock.form.untracked')}
          subtitle={t('stock.form.untrackedHint')}
          value={!tracksStock}
          onChange={(isUntracked) => form.getFieldProps('tracksStock').onChange(!isUntracked)}
        />
      </RowGroup>
      {!tracksStock && product && product.quantity !== 0 && (
        <Notice
          tone="yellow"
          message={t('stock.form.untrackedNotice', { quantity: formatQuantity(product.quantity, unit) })}
        />
      )}
    </>
  );
}
