import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';

import { AlertPermissionPrompt } from '@/components/alerts/AlertPermissionPrompt';
import { useIsOwner } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { CategoryChips } from '@/components/product/CategoryChips';
import { Screen } from '@/components/screen/Screen';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';
import { SearchField } from '@/ui/fields/SearchField';
import { IconButton } from '@/ui/IconButton';

import { EmptyCatalog } from './EmptyCatalog';
import { FindProductSheet } from './FindProductSheet';
import { ProductList } from './ProductList';
import { StockFilterChips } from './StockFilterChips';
import { StockMenuSheet } from './StockMenuSheet';
import { DEFAULT_CRITERIA, useListCriteria } from './useListCriteria';

export function StockScreen({ navigation, route }: ScreenProps<'Stock'>) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const catalog = usePagedQuery(listProducts, DEFAULT_CRITERIA);
  const { criteria, updateCriteria } = useListCriteria(route.params);
  const [openSheet, setOpenSheet] = useState<'menu' | 'scanner' | null>(null);
  const openScanner = () => setOpenSheet('scanner');
  const closeSheet = () => setOpenSheet(null);

  const ownerActions = (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      <IconButton
        icon={Plus}
        label={t('stock.addProduct')}
        onPress={() => navigation.navigate('ProductForm')}
      />
    </>
  );
  const scanButton = (
    <IconButton icon={ScanBarcode} variant="primary" label={t('common.scanner.scan')} onPress={openScanner} />
  );

  return (
    <Screen title={t('common.tabs.Stock')} headerKind="tab" actions={isOwner && ownerActions}>
      <QueryView query={catalog}>
        {(products) =>
          products.length === 0 ? (
            <EmptyCatalog onScan={openScanner} />
          ) : (
            <>
              <ScreenToolbar>
                <SearchField
                  label={t('stock.search')}
                  value={criteria.query}
                  onChange={(query) => updateCriteria({ query })}
                  trailing={scanButton}
                />
                <StockFilterChips criteria={criteria} onChange={(filter) => updateCriteria({ filter })} />
                <CategoryChips
                  value={criteria.categoryId}
                  onChange={(categoryId) => updateCriteria({ categoryId })}
                />
              </ScreenToolbar>
              <ProductList
                criteria={criteria}
                onClearFilters={() => updateCriteria({ filter: 'all', categoryId: null })}
              />
            </>
          )
        }
      </QueryView>
      {criteria.query === '' && <AlertPermissionPrompt />}
      {openSheet === 'menu' && <StockMenuSheet onClose={closeSheet} />}
      {openSheet === 'scanner' && <FindProductSheet onClose={closeSheet} />}
    </Screen>
  );
}
