import { useIsOwner } from '@/components/contexts';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ProductIcon } from '@/components/product/ProductIcon';
import { ProductSearchResults } from '@/components/product/ProductSearchResults';
import { parseProductQuery } from '@/domain/barcode';
import type { NewCartLine } from '@/domain/cart/Cart';
import { calculateLineAmount } from '@/domain/salePricing';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { resolveTypedCode } from '@/services/cart/resolveSaleCode';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';

import type { SetSellSheet } from './SellSheets';
import { useAmountLine } from './useAmountLine';

interface SellSearchResultsProps {
  query: string;
  setSheet: SetSellSheet;
  addProduct: (product: ProductSummary, line?: NewCartLine) => void;
  onFinish: () => void;
}

export function SellSearchResults({ query, setSheet, addProduct, onFinish }: SellSearchResultsProps) {
  const { t, formatMoney, formatQuantity } = useLocalization();
  const isOwner = useIsOwner();
  const startAmountLine = useAmountLine(setSheet);
  const { data: match } = useServiceQuery(resolveTypedCode, { query });

  function selectProduct(product: ProductSummary, line?: NewCartLine) {
    onFinish();
    addProduct(product, line);
  }

  function sellUnlistedProduct() {
    onFinish();
    if (!isOwner) return startAmountLine();
    setSheet({ type: 'newProduct', ...parseProductQuery(query) });
  }

  // A typed pack barcode or scale label sells what a scan of it would.
  if (match?.line && !match.product.isArchived) {
    const { product, line } = match;
    const amount = calculateLineAmount(line);
    return (
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<ProductIcon product={product} />}
            title={formatLineName(line, t)}
            subtitle={line.unit === 'piece' ? '' : formatQuantity(line.quantity, line.unit)}
            value={product.isOpenPrice && amount === 0 ? t('sell.typePrice') : formatMoney(amount)}
            onPress={() => selectProduct(product, line)}
          />
        </RowGroup>
      </ScrollContent>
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
