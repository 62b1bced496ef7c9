import { countDaysBetween, type CalendarDate } from './calendarDate';
import type { Quantity } from './quantity';

export const EXPIRY_WARNING_DAY_COUNT = 7;

export const STOCK_FILTERS = ['all', 'low', 'out', 'expiring', 'expired'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export function getStockStatus(product: { quantity: Quantity; lowStockThreshold: Quantity }) {
  if (product.quantity <= 0) return 'out';
  return product.quantity <= product.lowStockThreshold ? 'low' : 'available';
}

/** Goods can still be sold on expiryDate itself. */
export function getExpiryStatus(expiryDate: CalendarDate, currentDate: CalendarDate) {
  if (expiryDate < currentDate) return 'expired';
  return countDaysBetween(currentDate, expiryDate) <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'fresh';
}
