import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { useCommand } from '@/components/data/useCommand';
import { ProductIcon } from '@/components/product/ProductIcon';
import { useLocalization } from '@/i18n/useLocalization';
import type { CountedCategory } from '@/services/catalog/categories';
import { moveCategory } from '@/services/catalog/moveCategory';
import { CardList } from '@/ui/CardList';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';

interface CategoryListProps {
  categories: CountedCategory[];
  isReordering: boolean;
  onSelect: (category: CountedCategory) => void;
}

export function CategoryList({ categories, isReordering, onSelect }: CategoryListProps) {
  const { t } = useLocalization();
  const reorderCategory = useCommand(moveCategory);

  function renderMoveButtons({ id, name }: CountedCategory) {
    return (
      <View style={styles.moveButtons}>
        <IconButton
          icon={ChevronUp}
          label={t('stock.categories.moveUp', { name })}
          disabled={id === categories[0]?.id}
          onPress={() => reorderCategory({ categoryId: id, offset: -1 })}
        />
        <IconButton
          icon={ChevronDown}
          label={t('stock.categories.moveDown', { name })}
          disabled={id === categories.at(-1)?.id}
          onPress={() => reorderCategory({ categoryId: id, offset: 1 })}
        />
      </View>
    );
  }

  return (
    <CardList
      rows={categories}
      getRowKey={(category) => category.id}
      renderRow={(category) => (
        <ListRow
          leading={<ProductIcon product={category} />}
          title={category.name}
          subtitle={t('common.productCount', { count: category.productCount })}
          trailing={isReordering && renderMoveButtons(category)}
          hasChevron={!isReordering}
          onPress={isReordering ? undefined : () => onSelect(category)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row', marginEnd: -8 } });
