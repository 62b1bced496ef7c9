import { scaleAmount } from './money';
import { ONE_UNIT, type Quantity } from './quantity';

interface ProductDemand {
  quantity: Quantity;
  lowStockThreshold: Quantity;
  /** The quantity sold in the last salesDayCount days. */
  soldQuantity: Quantity;
  salesDayCount: number;
  /** An order is a multiple of this many units. */
  packSize: number;
}

interface ReorderForecast {
  /** Whole days until the stock runs out; null without recent sales. */
  remainingDayCount: number | null;
  suggestedQuantity: Quantity;
}

/** Suggests the order that leaves at least lowStockThreshold after coverageDayCount days of average sales. */
export function forecastReorder(demand: ProductDemand, coverageDayCount: number): ReorderForecast {
  const { lowStockThreshold, soldQuantity, salesDayCount } = demand;
  const stockQuantity = Math.max(demand.quantity, 0);
  const requiredQuantity = scaleAmount(soldQuantity, coverageDayCount, salesDayCount) + lowStockThreshold;
  const packQuantity = demand.packSize * ONE_UNIT;
  return {
    remainingDayCount: soldQuantity > 0 ? Math.floor((stockQuantity * salesDayCount) / soldQuantity) : null,
    suggestedQuantity: Math.ceil(Math.max(requiredQuantity - stockQuantity, 0) / packQuantity) * packQuantity,
  };
}
