import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';

import { PagedList } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { ProductIcon } from '@/components/product/ProductIcon';
import { Screen } from '@/components/screen/Screen';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { listArchivedProducts } from '@/services/catalog/listArchivedProducts';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/fields/SearchField';
import { ListRow } from '@/ui/ListRow';
import { NoResults } from '@/ui/NoResults';

export function ArchivedProductsScreen({ navigation }: ScreenProps<'ArchivedProducts'>) {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const allProducts = usePagedQuery(listArchivedProducts, { query: '' });
  const matchingProducts = usePagedQuery(listArchivedProducts, { query });

  return (
    <Screen title={t('stock.archive.title')}>
      <QueryView query={allProducts}>
        {(products) =>
          products.length === 0 ? (
            <EmptyState
              icon={ArchiveRestore}
              title={t('stock.archive.emptyTitle')}
              message={t('stock.archive.emptyMessage')}
            />
          ) : (
            <>
              <ScreenToolbar>
                <SearchField label={t('stock.archive.search')} value={query} onChange={setQuery} />
              </ScreenToolbar>
              <PagedList
                query={matchingProducts}
                getRowKey={(product) => product.id}
                emptyState={<NoResults />}
                renderRow={(product) => (
                  <ListRow
                    leading={<ProductIcon product={product} />}
                    title={product.name}
                    hasChevron
                    onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
                  />
                )}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
