import CameraOff from 'lucide-react-native/icons/camera-off';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ScreenFocusContext } from '@/components/navigation/ScreenFocusContext';
import { ProductSearchResults } from '@/components/product/ProductSearchResults';
import { ProductScanner } from '@/components/scanner/ProductScanner';
import { ProductSearchField } from '@/components/scanner/ProductSearchField';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { useWakeLock } from '@/components/useWakeLock';
import { parseProductQuery } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { useIsAnySheetOpen } from '@/ui/sheets/openSheetCount';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { CatalogPromptSheet, type CatalogPrompt } from './CatalogPromptSheet';
import { useProductScans, type ProductScanOptions } from './useProductScans';

interface ProductEntryProps extends ProductScanOptions {
  /** Replaced by the results while a query is typed. */
  children: ReactNode;
}

/** The search field and continuous scanner above the lines of a delivery, a return or a count. */
export function ProductEntry({ children, ...scanOptions }: ProductEntryProps) {
  const { t } = useLocalization();
  const reportError = use(ErrorReporterContext);
  const isScreenFocused = use(ScreenFocusContext);
  const [query, setQuery] = useState('');
  const [isCameraEnabled, setIsCameraEnabled] = useState(true);
  const [prompt, setPrompt] = useState<CatalogPrompt | null>(null);
  const { caption, handleScan } = useProductScans(scanOptions, setPrompt);
  const isCameraVisible = isCameraEnabled && query === '';
  const isSheetOpen = useIsAnySheetOpen();
  useWakeLock(isScreenFocused && isCameraVisible);

  function closeSearch() {
    Keyboard.dismiss();
    setQuery('');
  }

  function toggleCamera() {
    closeSearch();
    setIsCameraEnabled(!isCameraVisible);
  }

  function submitTypedCode(code: string) {
    setQuery('');
    handleScan(code).catch(reportError);
  }

  async function selectProduct(product: ProductSummary) {
    await scanOptions.onSelectProduct(product);
    closeSearch();
  }

  const cameraButton = (
    <IconButton
      icon={isCameraVisible ? CameraOff : ScanBarcode}
      label={t(isCameraVisible ? 'purchasing.hideCamera' : 'common.scanner.scan')}
      variant="primary"
      onPress={toggleCamera}
    />
  );
  const createButton = scanOptions.canCreateProduct && (
    <Button
      icon={Plus}
      label={t('sell.createProduct')}
      onPress={() => setPrompt({ type: 'create', ...parseProductQuery(query) })}
    />
  );

  return (
    <>
      <ScreenToolbar>
        <ProductSearchField
          value={query}
          onChange={setQuery}
          onCode={submitTypedCode}
          trailing={cameraButton}
        />
        {isCameraVisible && <ProductScanner onScan={handleScan} caption={caption} isPaused={isSheetOpen} />}
      </ScreenToolbar>
      {query === '' ? (
        children
      ) : (
        <ProductSearchResults query={query} onSelect={selectProduct} emptyAction={createButton} />
      )}
      {prompt && (
        <CatalogPromptSheet prompt={prompt} onSelect={selectProduct} onClose={() => setPrompt(null)} />
      )}
    </>
  );
}
