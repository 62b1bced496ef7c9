import { useCommand } from '@/components/data/useCommand';
import { useForm } from '@/components/form/useForm';
import { useLocalization } from '@/i18n/useLocalization';
import {
  archiveCategory,
  categoryInputSchema,
  createCategory,
  updateCategory,
  type Category,
  type CountedCategory,
} from '@/services/catalog/categories';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { Sheet } from '@/ui/sheets/Sheet';
import { Text } from '@/ui/Text';

import { IconGrid } from '../IconGrid';
import { TintPicker } from './TintPicker';

type CategoryFields = Pick<Category, 'name' | 'icon' | 'tint'>;

const NEW_CATEGORY: CategoryFields = { name: '', icon: null, tint: 'green' };

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: CountedCategory;
  onCreate?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onCreate, onClose }: CategorySheetProps) {
  const { t } = useLocalization();
  const addCategory = useCommand(createCategory);
  const editCategory = useCommand(updateCategory);
  const removeCategory = useCommand(archiveCategory);
  const form = useForm(categoryInputSchema, category ?? NEW_CATEGORY);

  async function saveCategory(fields: CategoryFields) {
    if (category) {
      await editCategory({ ...fields, categoryId: category.id });
    } else {
      const { id } = await addCategory(fields);
      onCreate?.(id);
    }
    onClose();
  }

  async function deleteCategory(categoryId: string) {
    await removeCategory({ categoryId });
    onClose();
  }

  return (
    <Sheet
      title={t(category ? 'stock.categories.edit' : 'stock.categories.add')}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <>
          <Button
            label={t(category ? 'common.save' : 'common.add')}
            onPress={() => form.submitForm(saveCategory)}
          />
          {category?.productCount === 0 && (
            <Button variant="danger" label={t('common.delete')} onPress={() => deleteCategory(category.id)} />
          )}
        </>
      }
    >
      <TextField
        label={t('stock.categories.name')}
        autoFocus={!category}
        hint={category?.productCount ? t('stock.categories.deleteHint') : undefined}
        {...form.getFieldProps('name')}
      />
      <Text variant="secondary" weight={500}>
        {t('stock.fields.tint')}
      </Text>
      <TintPicker {...form.getFieldProps('tint')} />
      <Text variant="secondary" weight={500}>
        {t('stock.fields.icon')}
      </Text>
      <IconGrid tint={form.values.tint} {...form.getFieldProps('icon')} />
    </Sheet>
  );
}
