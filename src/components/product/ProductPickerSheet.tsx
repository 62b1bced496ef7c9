import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { SearchField } from '@/ui/fields/SearchField';
import { Sheet } from '@/ui/sheets/Sheet';

import { ProductSearchResults } from './ProductSearchResults';
import { ScreenToolbar } from '../screen/ScreenToolbar';

interface ProductPickerSheetProps {
  /** The caller closes the sheet. */
  onSelect: (product: ProductSummary) => unknown;
  onClose: () => void;
}

export function ProductPickerSheet({ onSelect, onClose }: ProductPickerSheetProps) {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={t('common.chooseProduct')} onClose={onClose} isFullHeight>
      <ScreenToolbar>
        <SearchField label={t('sell.search')} value={query} onChange={setQuery} />
      </ScreenToolbar>
      <ProductSearchResults query={query} onSelect={onSelect} />
    </Sheet>
  );
}
