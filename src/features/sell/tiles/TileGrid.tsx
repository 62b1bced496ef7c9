import { FlashList } from '@shopify/flash-list';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOwner } from '@/components/contexts';
import { loadNextPage } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { CategoryChips } from '@/components/product/CategoryChips';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useLocalization } from '@/i18n/useLocalization';
import { listProducts } from '@/services/catalog/listProducts';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Chip } from '@/ui/Chip';
import { IconTile } from '@/ui/IconTile';
import { LoadingState } from '@/ui/LoadingState';
import { StatusMessage } from '@/ui/StatusMessage';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { ProductTile } from './ProductTile';
import { Tile, TILE_MARGIN } from './Tile';
import type { OpenSellSheet } from '../SellSheets';
import { useAmountLine } from '../useAmountLine';

const FAVORITES = 'favorites';
const MINIMUM_COLUMN_WIDTH = 116;

interface TileGridProps {
  width: number;
  onSelect: (product: ProductSummary) => void;
  openSheet: OpenSellSheet;
}

export const TileGrid = memo(function TileGrid({ width, onSelect, openSheet }: TileGridProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const { fontScale } = useWindowDimensions();
  const startAmountLine = useAmountLine(openSheet);
  const favorites = usePagedQuery(listProducts, { isFavorite: true });
  const hasFavorites = favorites.data?.length !== 0;
  const [selectedGroup, setSelectedGroup] = useState<string | null>(FAVORITES);
  const group = selectedGroup === FAVORITES && !hasFavorites ? null : selectedGroup;
  const products = usePagedQuery(
    listProducts,
    group === FAVORITES ? { isFavorite: true } : { categoryId: group },
  );

  function renderTile(item: ProductSummary | 'amount' | 'newProduct') {
    if (item === 'amount') {
      return (
        <Tile
          icon={<IconTile icon={Calculator} tone="purple" />}
          title={t('common.amountOnlyLine')}
          priceText={t('sell.typePrice')}
          onPress={startAmountLine}
        />
      );
    }
    if (item === 'newProduct') {
      return (
        <Tile
          icon={<IconTile icon={Plus} tone="green" />}
          title={t('sell.newProduct')}
          priceText={t('sell.newProductHint')}
          onPress={() => openSheet({ type: 'newProduct' })}
        />
      );
    }
    return <ProductTile product={item} onSelect={onSelect} />;
  }

  if (favorites.isPending) return <LoadingState />;
  const firstUseHint = (
    <StatusMessage
      icon={ScanBarcode}
      tone="green"
      title={t('sell.firstUseTitle')}
      message={t('sell.firstUseMessage')}
    />
  );
  return (
    <>
      <ScreenToolbar>
        <CategoryChips value={group} onChange={setSelectedGroup} allLabel={t('sell.allProducts')}>
          {hasFavorites && (
            <Chip
              label={t('sell.favorites')}
              isSelected={group === FAVORITES}
              onPress={() => setSelectedGroup(FAVORITES)}
            />
          )}
        </CategoryChips>
      </ScreenToolbar>
      <QueryView query={products}>
        {(rows) => (
          <FlashList
            data={['amount' as const, ...(isOwner && group === null ? ['newProduct' as const] : []), ...rows]}
            numColumns={Math.max(Math.floor(width / (MINIMUM_COLUMN_WIDTH * fontScale)), 2)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            renderItem={({ item }) => renderTile(item)}
            ListFooterComponent={isOwner && group === null && rows.length === 0 ? firstUseHint : null}
            onEndReached={() => loadNextPage(products)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN, paddingBottom: 12 },
});
