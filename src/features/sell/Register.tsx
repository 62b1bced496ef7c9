import { useFocusEffect } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProductSearchField } from '@/components/scanner/ProductSearchField';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useWakeLock } from '@/components/useWakeLock';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { IconButton } from '@/ui/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';

import { CartFooter } from './cart/CartFooter';
import { CartPanel } from './cart/CartPanel';
import { useCartState } from './cart/CartProvider';
import { CompletedSaleBanner } from './cart/CompletedSaleBanner';
import { CartScanner } from './scanning/CartScanner';
import { UnsoldScanNotice } from './scanning/UnsoldScanNotice';
import { SellSearchResults } from './SellSearchResults';
import { SellSheets, type SellSheet } from './SellSheets';
import { TileGrid } from './tiles/TileGrid';
import { useCartEntry } from './useCartEntry';

const TWO_COLUMN_WIDTH = 720;
const CART_COLUMN_WIDTH = 380;

/** The Sell screen during a shift. A phone shows the tiles or the cart; a tablet shows both. */
export function Register() {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const [view, setView] = useState<'tiles' | 'cart' | 'camera'>('cart');
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<SellSheet | null>(null);
  const { unsoldScan, dismissUnsoldScan, addLine, addProduct, addCode } = useCartEntry(setSheet);
  const hasLines = useCartState(({ cart }) => cart.lines.length > 0);
  const completedSale = useCartState((state) => state.completedSale);
  useWakeLock(hasLines);
  useFocusEffect(dismissUnsoldScan);

  const hasTwoColumns = width >= TWO_COLUMN_WIDTH;
  const isCameraOpen = view === 'camera';
  const isSearching = query.trim() !== '';
  const isCartVisible = isCameraOpen || (view === 'cart' && hasLines);

  function finishSearch() {
    setQuery('');
    // Without a query the handheld scanner's input has the focus, and must keep it.
    if (query !== '') Keyboard.dismiss();
    if (!isCameraOpen) setView('cart');
  }

  function toggleCamera() {
    Keyboard.dismiss();
    setQuery('');
    setView(isCameraOpen ? 'tiles' : 'camera');
  }

  function addTypedCode(code: string) {
    finishSearch();
    void addCode(code);
  }

  const selectTile = useCallback(
    (product: ProductSummary) => {
      setView((currentView) => (currentView === 'cart' ? 'tiles' : currentView));
      addProduct(product);
    },
    [addProduct],
  );

  function renderContent() {
    if (isSearching)
      return (
        <SellSearchResults
          query={query}
          setSheet={setSheet}
          addProduct={addProduct}
          onFinish={finishSearch}
        />
      );
    if (isCartVisible && !hasTwoColumns) return <CartPanel setSheet={setSheet} />;
    return (
      <TileGrid
        width={hasTwoColumns ? width - CART_COLUMN_WIDTH : width}
        onSelect={selectTile}
        setSheet={setSheet}
      />
    );
  }

  return (
    <View style={styles.columns}>
      <View style={layoutStyles.fill}>
        <ScreenToolbar>
          <ProductSearchField
            value={query}
            onChange={setQuery}
            onCode={addTypedCode}
            trailing={
              <IconButton
                variant="primary"
                icon={isCameraOpen ? LayoutGrid : ScanBarcode}
                label={t(isCameraOpen ? 'sell.showProducts' : 'common.scanner.scan')}
                onPress={toggleCamera}
              />
            }
          />
          {isCameraOpen && !isSearching && (
            <CartScanner onScan={addCode} hasUnsoldScan={unsoldScan !== null} />
          )}
          {unsoldScan && !isSearching && (
            <UnsoldScanNotice scan={unsoldScan} setSheet={setSheet} addCode={addCode} />
          )}
          {completedSale && !isSearching && (
            <CompletedSaleBanner
              sale={completedSale}
              onShowReceipt={() => setSheet({ type: 'receipt', saleId: completedSale.saleId })}
            />
          )}
        </ScreenToolbar>
        {renderContent()}
        {!hasTwoColumns && (
          <CartFooter
            setSheet={setSheet}
            viewToggle={
              isCameraOpen
                ? undefined
                : { isCartVisible, onPress: () => setView(isCartVisible ? 'tiles' : 'cart') }
            }
          />
        )}
      </View>
      {hasTwoColumns && (
        <View style={styles.cartColumn}>
          <CartPanel setSheet={setSheet} />
          <CartFooter setSheet={setSheet} />
        </View>
      )}
      {sheet && <SellSheets sheet={sheet} setSheet={setSheet} addLine={addLine} addCode={addCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  cartColumn: { width: CART_COLUMN_WIDTH },
});
