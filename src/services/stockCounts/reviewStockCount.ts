import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';
import { loadCountedProducts, type CountedProduct } from './countedProducts';
import { getStockCountProgress } from './stockCountProgress';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';

export interface StockCountReview {
  /** Largest absolute valueDifference first. */
  differences: (CountedProduct & { quantityDifference: Quantity; valueDifference: Money })[];
  matchingProductCount: number;
  uncountedProductCount: number;
}

/** Values each difference as posting the draft now would. Returns null when no count is in progress. */
export async function reviewStockCount(context: ServiceContext): Promise<StockCountReview | null> {
  const progress = await getStockCountProgress(context);
  if (!progress) return null;
  const products = await loadCountedProducts(context);
  const differingProducts = products.filter((line) => line.countedQuantity !== line.expectedQuantity);
  const stock = await StockMovementBuilder.load(
    context,
    differingProducts.map((product) => product.id),
  );
  const differences = differingProducts.map((product) => {
    const quantityDifference = product.countedQuantity - product.expectedQuantity;
    const { costDelta } = stock.applyChange({
      productId: product.id,
      reason: 'correction',
      change: {
        type: quantityDifference > 0 ? 'increase' : 'decrease',
        quantity: Math.abs(quantityDifference),
      },
    });
    return { ...product, quantityDifference, valueDifference: costDelta };
  });
  return {
    differences: differences.sort(
      (first, second) => Math.abs(second.valueDifference) - Math.abs(first.valueDifference),
    ),
    matchingProductCount: products.length - differences.length,
    uncountedProductCount: progress.uncountedProductCount,
  };
}
