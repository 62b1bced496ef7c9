import { useIsOwner, useServiceContext } from '@/components/contexts';
import { ProductSearchResults } from '@/components/product/ProductSearchResults';
import { extractTypedBarcode } from '@/domain/barcode';
import type { NewCartLine } from '@/domain/cart/Cart';
import { useLocalization } from '@/i18n/useLocalization';
import { resolveSaleCode } from '@/services/cart/resolveSaleCode';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';

import type { OpenSellSheet } from './SellSheets';
import { useAmountLine } from './useAmountLine';

interface SellSearchResultsProps {
  query: string;
  openSheet: OpenSellSheet;
  addProduct: (product: ProductSummary, line?: NewCartLine) => void;
  onFinish: () => void;
}

export function SellSearchResults({ query, openSheet, addProduct, onFinish }: SellSearchResultsProps) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const startAmountLine = useAmountLine(openSheet);
  const context = useServiceContext();
  const barcode = extractTypedBarcode(query);

  /** A typed pack barcode or scale label sells what a scan of it would. */
  async function resolveTypedCode() {
    return barcode === null ? null : resolveSaleCode(context, { code: barcode });
  }

  async function selectProduct(product: ProductSummary) {
    const match = await resolveTypedCode();
    onFinish();
    addProduct(product, match?.product.id === product.id ? match.line : undefined);
  }

  async function sellUnlistedProduct() {
    const match = await resolveTypedCode();
    onFinish();
    if (match && !match.product.isArchived) return addProduct(match.product, match.line);
    if (!isOwner) return startAmountLine();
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
