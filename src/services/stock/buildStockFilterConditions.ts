import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { EXPIRY_WARNING_DAY_COUNT, type StockFilter } from '@/domain/stockStatus';

/**
 * The always-true range on id makes SQLite read product and stockLevel in primary key order. Through
 * productBySearchText it would read both in random order, which is five times slower for a whole catalog.
 */
export const IS_ACTIVE_BY_PRIMARY_KEY = sql<SqlBool>`not product.isArchived and product.id > ''`;

/** Returns the SQL form of getStockStatus and getExpiryStatus, over `product left join stockLevel`. */
export function buildStockFilterConditions(
  currentDate: CalendarDate,
): Record<StockFilter, RawBuilder<SqlBool>> {
  const warningEndDate = addCalendarDays(currentDate, EXPIRY_WARNING_DAY_COUNT);
  const hasBatch = (dateCondition: RawBuilder<SqlBool>) => sql<SqlBool>`(
    product.tracksStock and stockLevel.quantity > 0
    and product.id in (select productId from expiryBatch where quantity > 0 and ${dateCondition}))`;
  return {
    all: sql`true`,
    low: sql`(product.tracksStock and stockLevel.quantity between 1 and product.lowStockThreshold)`,
    out: sql`(product.tracksStock and coalesce(stockLevel.quantity, 0) <= 0)`,
    expiring: hasBatch(sql`expiryDate between ${currentDate} and ${warningEndDate}`),
    expired: hasBatch(sql`expiryDate < ${currentDate}`),
  };
}
