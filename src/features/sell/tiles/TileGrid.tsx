import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import type { SetSellSheet } from '../SellSheets';
import { useAmountLine } from '../useAmountLine';

const FAVORITES = 'favorites';
const MINIMUM_COLUMN_WIDTH = 116;

type TileItem = ProductSummary | 'amount' | 'newProduct';

interface TileGridProps {
  width: number;
  onSelect: (product: ProductSummary) => void;
  setSheet: SetSellSheet;
}

export const TileGrid = memo(function TileGrid({ width, onSelect, setSheet }: TileGridProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const { fontScale } = useWindowDimensions();
  const startAmountLine = useAmountLine(setSheet);
  const favorites = usePagedQuery(listProducts, { isFavorite: true });
  const hasFavorites = favorites.data?.length !== 0;
  const [selectedGroup, setSelectedGroup] = useState<string | null>(FAVORITES);
  const group = selectedGroup === FAVORITES && !hasFavorites ? null : selectedGroup;
  const products = usePagedQuery(
    listProducts,
    group === FAVORITES ? { isFavorite: true } : { categoryId: group },
  );
  const canCreateProduct = isOwner && group === null;
  const actionItems: TileItem[] = canCreateProduct ? ['amount', 'newProduct'] : ['amount'];
  const columnCount = Math.max(Math.floor(width / (MINIMUM_COLUMN_WIDTH * fontScale)), 2);

  function renderTile(item: TileItem) {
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
          onPress={() => setSheet({ type: 'newProduct' })}
        />
      );
    }
    return <ProductTile product={item} onSelect={onSelect} />;
  }

  // FlashList's own columns follow the phone's direction, not the app's.
  function renderTileRow(items: TileItem[]) {
    return (
      <View style={styles.row}>
        {items.map((item, columnIndex) => (
          <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
            {renderTile(item)}
          </View>
        ))}
      </View>
    );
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
            data={chunk([...actionItems, ...rows], columnCount)}
            renderItem={({ item }) => renderTileRow(item)}
            ListFooterComponent={canCreateProduct && rows.length === 0 ? firstUseHint : null}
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
  row: { flexDirection: 'row' },
  content: { paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN, paddingBottom: 12 },
});
