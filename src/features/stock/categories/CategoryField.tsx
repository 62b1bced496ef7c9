import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import { listCategories } from '@/services/catalog/categories';
import { Button } from '@/ui/Button';
import { PickerField } from '@/ui/fields/PickerField';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

import { CategorySheet } from './CategorySheet';

interface CategoryFieldProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Picks a category or creates one. */
export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t, formatError } = useLocalization();
  const { data: categories = [], error } = useServiceQuery(listCategories);
  const [openSheet, setOpenSheet] = useState<'options' | 'newCategory' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const options = categories.map((category) => ({
    value: category.id,
    label: category.name,
    leading: <ProductIcon product={category} size={36} />,
  }));

  return (
    <>
      <PickerField
        label={t('stock.fields.category')}
        valueText={categories.find((category) => category.id === value)?.name ?? null}
        placeholder={t('common.none')}
        error={error ? formatError(error) : undefined}
        icon={ChevronDown}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <OptionSheet
          title={t('stock.fields.category')}
          options={[{ value: null, label: t('common.none') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
          footer={
            <Button
              variant="secondary"
              icon={Plus}
              label={t('stock.categories.add')}
              onPress={() => setOpenSheet('newCategory')}
            />
          }
        />
      )}
      {openSheet === 'newCategory' && <CategorySheet onCreate={onChange} onClose={closeSheet} />}
    </>
  );
}
