import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { sql, type SqlBool } from 'kysely';

import { bindList } from '@/database/sqlFragments';
import { countDaysBetween, MILLISECONDS_PER_DAY, type DateRange } from '@/domain/calendarDate';
import type { Quantity } from '@/domain/quantity';

import { selectProductSummaries } from '../catalog/productSummary';
import { getCurrentDate } from '../getCurrentDate';
import type { ServiceContext } from '../ServiceContext';

/** Recent sales are those of this month and the previous one, which productMonthTotal has already summed. */
function getRecentSalesRange({ clock }: ServiceContext): DateRange {
  const endDate = getCurrentDate(clock);
  const monthStart = startOfMonth(subMonths(parseISO(endDate), 1));
  return { startDate: formatISO(monthStart, { representation: 'date' }), endDate };
}

/** Filters with `not isArchived`, which avoids the name index, so that every lookup runs in id order. */
function selectProductDemand(context: ServiceContext) {
  const { startDate, endDate } = getRecentSalesRange(context);
  // A product's first movement bounds its sales period, so that a new product's rate is not diluted.
  const stockedDayCount = sql`(
    select cast((${context.clock.getTime()} - min(occurredAt)) / ${MILLISECONDS_PER_DAY} as integer) + 1
    from stockMovement where productId = product.id
  )`;
  return selectProductSummaries(context.database)
    .leftJoin('supplier', (join) =>
      join.onRef('supplier.id', '=', 'product.supplierId').on('supplier.isArchived', '=', 0),
    )
    .select([
      'supplier.id as supplierId',
      'supplier.name as supplierName',
      sql<Quantity>`(
        select max(coalesce(sum(quantity), 0), 0) from productMonthTotal
        where businessMonth in (${startDate.slice(0, 7)}, ${endDate.slice(0, 7)}) and productId = product.id
      )`.as('soldQuantity'),
      sql<number>`min(max(coalesce(${stockedDayCount}, 1), 1), ${countDaysBetween(startDate, endDate) + 1})`.as(
        'salesDayCount',
      ),
      sql<number>`(
        select coalesce(min(packSize), 1) from barcode
        where productId = product.id and isArchived = 0 and packSize > 1
      )`.as('packSize'),
    ])
    .where(sql<SqlBool>`not product.isArchived`);
}

/**
 * Returns the demand of the products that would fall below their low-stock threshold within
 * coverageDayCount days, and of editedProductIds. Ordered by supplier, then by days of stock left.
 */
export function listReorderCandidates(
  context: ServiceContext,
  { coverageDayCount, editedProductIds }: { coverageDayCount: number; editedProductIds: string[] },
) {
  const stockQuantity = sql`max(coalesce(stockLevel.quantity, 0), 0)`;
  return selectProductDemand(context)
    .where(
      sql<SqlBool>`(product.id in ${bindList(editedProductIds)} or (product.tracksStock
        and soldQuantity * ${coverageDayCount} > (${stockQuantity} - lowStockThreshold) * salesDayCount))`,
    )
    .orderBy('supplier.searchText', (order) => order.nullsLast())
    .orderBy('supplier.id')
    .orderBy(sql`${stockQuantity} * salesDayCount / max(soldQuantity, 1)`)
    .orderBy('product.searchText')
    .execute();
}
