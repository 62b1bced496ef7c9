import { useIsOwner } from '@/components/contexts';
import { ProductSearchResults } from '@/components/product/ProductSearchResults';
import { extractTypedBarcode } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';

import type { OpenSellSheet } from './SellSheets';
import { useAmountLine } from './useAmountLine';

interface SellSearchResultsProps {
  query: string;
  openSheet: OpenSellSheet;
  addProduct: (product: ProductSummary) => void;
  onFinish: () => void;
}

export function SellSearchResults({ query, openSheet, addProduct, onFinish }: SellSearchResultsProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const startAmountLine = useAmountLine(openSheet);

  function selectProduct(product: ProductSummary) {
    onFinish();
    addProduct(product);
  }

  function sellUnlistedProduct() {
    onFinish();
    if (!isOwner) return startAmountLine();
    const barcode = extractTypedBarcode(query);
    openSheet(
      barcode === null ? { type: 'newProduct', initialName: query.trim() } : { type: 'newProduct', barcode },
    );
  }

  return (
    <ProductSearchResults
      query={query}
      onSelect={selectProduct}
      emptyAction={
        <Button
          variant="secondary"
          label={t(isOwner ? 'sell.createProduct' : 'sell.sellByAmount')}
          onPress={sellUnlistedProduct}
        />
      }
    />
  );
}
