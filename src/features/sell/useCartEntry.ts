import { use, useCallback, useState } from 'react';

import { useDependencies, useServiceContext } from '@/components/contexts';
import type { NewCartLine } from '@/domain/cart/Cart';
import { createCartLine } from '@/domain/cart/createCartLine';
import { calculateLineAmount } from '@/domain/salePricing';
import { resolveSaleCode } from '@/services/cart/resolveSaleCode';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useCartStore } from './cart/CartProvider';
import type { SetSellSheet } from './SellSheets';

/** A scanned code that added nothing to the cart. */
export interface UnsoldScan {
  code: string;
  archivedProduct?: ProductSummary;
}

/** Turns a tile, a search result or a scanned code into a cart line, asking for a missing price or weight. */
export function useCartEntry(setSheet: SetSellSheet) {
  const { haptics } = useDependencies();
  const context = useServiceContext();
  const store = useCartStore();
  const reportError = use(ErrorReporterContext);
  const [unsoldScan, setUnsoldScan] = useState<UnsoldScan | null>(null);

  /** A line with quantity 0 has not been weighed yet. */
  const addLine = useCallback(
    (line: NewCartLine) => {
      if (line.quantity === 0) return setSheet({ type: 'quantity', line });
      setUnsoldScan(null);
      store.addLine(line).catch(reportError);
    },
    [setSheet, reportError, store],
  );

  const addProduct = useCallback(
    (product: ProductSummary, scannedLine?: NewCartLine) => {
      const line = scannedLine ?? createCartLine(product, product.unit === 'piece' ? {} : { quantity: 0 });
      const hasScannedPrice = scannedLine !== undefined && calculateLineAmount(scannedLine) > 0;
      if (product.isOpenPrice && !hasScannedPrice) setSheet({ type: 'price', line });
      else addLine(line);
    },
    [addLine, setSheet],
  );

  async function addCode(code: string) {
    const result = await resolveSaleCode(context, { code });
    if (result && !result.product.isArchived) return addProduct(result.product, result.line);
    haptics.playFeedback('error');
    setUnsoldScan({ code, archivedProduct: result?.product });
  }

  return {
    unsoldScan,
    dismissUnsoldScan: useCallback(() => setUnsoldScan(null), []),
    addLine,
    addProduct,
    addCode: (code: string) => addCode(code).catch(reportError),
  };
}
