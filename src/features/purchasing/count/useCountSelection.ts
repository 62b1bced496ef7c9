import { useState } from 'react';

import { useServiceContext } from '@/components/contexts';
import type { Quantity } from '@/domain/quantity';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { findCountedQuantity } from '@/services/stockCounts/countedQuantity';

export interface CountSelection {
  product: ProductSummary;
  /** Null if the product has not been counted. */
  countedQuantity: Quantity | null;
}

/** Holds the product that CountQuantitySheet edits. selectProduct rejects one that cannot be counted. */
export function useCountSelection() {
  const context = useServiceContext();
  const [selection, setSelection] = useState<CountSelection | null>(null);

  async function selectProduct(product: ProductSummary) {
    setSelection({ product, countedQuantity: await findCountedQuantity(context, { productId: product.id }) });
  }

  return { selection, selectProduct, clearSelection: () => setSelection(null) };
}
