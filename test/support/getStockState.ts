import type { ServiceContext } from '@/services/ServiceContext';
import { StockMovementBuilder } from '@/services/stock/StockMovementBuilder';

/** Returns a product's stored fields with its stock quantity, value and batches. */
export async function getStockState(context: ServiceContext, productId: string) {
  const stock = await StockMovementBuilder.load(context, [productId]);
  const { product, state } = stock.getProductStock(productId);
  return { ...product, ...state };
}
