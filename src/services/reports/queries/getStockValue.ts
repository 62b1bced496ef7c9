import { sql } from 'kysely';

import {
  addCalendarDays,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  type CalendarDate,
} from '@/domain/calendarDate';
import { scaleAmount, type Money } from '@/domain/money';
import { multiplyByQuantity, type Quantity, type Unit } from '@/domain/quantity';
import { EXPIRY_WARNING_DAY_COUNT } from '@/domain/stockStatus';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';

interface ProductStock {
  productId: string;
  productName: string;
  categoryName: string | null;
  unit: Unit;
  salePrice: Money;
  quantity: Quantity;
  stockValue: Money;
  /** Days since the last sale or, for a product that was never sold, since it was first stocked. */
  idleDayCount: number;
  /** The earliest date among the batches that are expired or about to expire. */
  expiryDate: CalendarDate | null;
  expiringQuantity: Quantity;
}

export type ValuedStock = ProductStock & Record<'retailValue' | 'expiringValue', Money>;

/** Subtracts later movements from the current totals, so the cost follows the age of date. */
function selectProductStock(date: CalendarDate, dayEndTime: number) {
  return sql<ProductStock>`
    with laterMovement as materialized (
      select productId, expiryDate, quantityDelta, valueDelta
      from document cross join stockMovement on documentId = document.id
      where businessDate > ${date}
    ), level as (
      select productId, sum(quantity) as quantity, sum(value) as stockValue
      from (select productId, quantity, value from stockLevel
            union all select productId, -quantityDelta, -valueDelta from laterMovement)
      group by productId
    ), batch as (
      select productId, expiryDate, sum(quantity) as quantity
      from (select productId, expiryDate, quantity from expiryBatch where quantity > 0
            union all select productId, expiryDate, -quantityDelta from laterMovement)
      where expiryDate <= ${addCalendarDays(date, EXPIRY_WARNING_DAY_COUNT)}
      group by productId, expiryDate
    ), expiring as (
      select productId, min(expiryDate) as expiryDate, sum(quantity) as quantity
      from batch where quantity > 0 group by productId
    )
    select productId, product.name as productName, category.name as categoryName, unit, salePrice,
      level.quantity, stockValue, expiryDate,
      max(min(coalesce(expiring.quantity, 0), level.quantity), 0) as expiringQuantity,
      cast((${dayEndTime} - coalesce(
        (select max(occurredAt) from stockMovement
          where productId = product.id and occurredAt <= ${dayEndTime} and reason = 'sale'),
        (select min(occurredAt) from stockMovement where productId = product.id)
      )) / ${MILLISECONDS_PER_DAY} as integer) as idleDayCount
    from level
    left join expiring using (productId)
    cross join product on product.id = productId
    left join category on category.id = product.categoryId
    where level.quantity <> 0 or stockValue <> 0
    order by stockValue desc, product.searchText`;
}

/** Returns the stock at the end of date, highest value first. The values sum to the `inventory` account. */
export async function getStockValue(
  context: ServiceContext,
  { date }: { date: CalendarDate },
): Promise<ValuedStock[]> {
  await requireReportAccess(context, 'stockValue', { startDate: date, endDate: date });
  const utcDayEndTime = Date.parse(date) + MILLISECONDS_PER_DAY - 1;
  const utcOffsetMs = context.clock.getUtcOffsetMinutes(utcDayEndTime) * MILLISECONDS_PER_MINUTE;
  const { rows } = await selectProductStock(date, utcDayEndTime - utcOffsetMs).execute(context.database);
  return rows.map((row) => ({
    ...row,
    retailValue: multiplyByQuantity(row.salePrice, row.quantity),
    expiringValue: row.quantity > 0 ? scaleAmount(row.stockValue, row.expiringQuantity, row.quantity) : 0,
  }));
}
