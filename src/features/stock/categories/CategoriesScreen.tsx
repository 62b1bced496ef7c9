import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { listCategoriesWithProductCount, type CountedCategory } from '@/services/catalog/categories';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';

import { CategoryList } from './CategoryList';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const { t } = useLocalization();
  const categoryQuery = useServiceQuery(listCategoriesWithProductCount);
  const [isReordering, setIsReordering] = useState(false);
  const [openSheet, setOpenSheet] = useState<{ category?: CountedCategory } | null>(null);
  const canReorder = !isReordering && (categoryQuery.data?.length ?? 0) > 1;

  return (
    <Screen
      title={t('stock.categories.title')}
      actions={
        canReorder && (
          <IconButton
            icon={ArrowUpDown}
            label={t('stock.categories.reorder')}
            onPress={() => setIsReordering(true)}
          />
        )
      }
    >
      <QueryView query={categoryQuery}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title={t('stock.categories.emptyTitle')}
              message={t('stock.categories.emptyMessage')}
            />
          ) : (
            <CategoryList
              categories={categories}
              isReordering={isReordering}
              onSelect={(category) => setOpenSheet({ category })}
            />
          )
        }
      </QueryView>
      <ScreenFooter>
        {isReordering ? (
          <Button label={t('common.done')} onPress={() => setIsReordering(false)} />
        ) : (
          <Button icon={Plus} label={t('stock.categories.add')} onPress={() => setOpenSheet({})} />
        )}
      </ScreenFooter>
      {openSheet && <CategorySheet category={openSheet.category} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
