import type { Money } from '@/domain/money';
import { multiplyByQuantity } from '@/domain/quantity';
import { priceSaleLines } from '@/domain/salePricing';

import type { SaleFields } from './saleInputSchema';
import type { StockMovementBuilder } from '../stock/StockMovementBuilder';
import type { DraftRow } from '../writePath/appendDocument';

interface SaleLineOptions {
  stock: StockMovementBuilder;
  defaultVatRateBasisPoints: number;
  /** Only the owner's phone knows the moving average; a staff phone costs sales at costPrice. */
  isOwnerDevice: boolean;
}

/** Records the stock decrease of line and returns its cost. */
function consumeStock(
  line: SaleFields['lines'][number],
  lineNumber: number,
  { stock, isOwnerDevice }: SaleLineOptions,
): Money {
  const product = line.productId ? stock.getProductStock(line.productId).product : null;
  // The stock of a product that was archived while in a cart is already written off.
  if (!product?.tracksStock || product.isArchived) return 0;
  const quantity = line.quantity * line.packSize;
  const totalCost = isOwnerDevice ? undefined : multiplyByQuantity(product.costPrice, quantity);
  const { costDelta } = stock.applyChange({
    productId: product.id,
    reason: 'sale',
    change: { type: 'decrease', quantity, totalCost },
    sourceLineNumber: lineNumber,
  });
  return -costDelta;
}

/** Prices and costs the lines of sale, and adds their movements to options.stock. */
export function buildSaleLines(sale: SaleFields, options: SaleLineOptions): DraftRow<'saleLine'>[] {
  const unpricedLines = sale.lines.map((line) => {
    const product = line.productId ? options.stock.getProductStock(line.productId).product : null;
    return {
      ...line,
      name: product?.name ?? line.name,
      unit: product && line.packSize === 1 ? product.unit : 'piece',
      vatRateBasisPoints:
        product?.vatRateBasisPoints ?? line.vatRateBasisPoints ?? options.defaultVatRateBasisPoints,
    };
  });
  return priceSaleLines(unpricedLines, sale.cartDiscount).map((line, index) => ({
    ...line,
    costAmount: consumeStock(line, index + 1, options),
    originalLineNumber: null,
  }));
}
