import { sql } from 'kysely';

import { addCalendarDays, type DateRange } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';
import type { Quantity, Unit } from '@/domain/quantity';

import type { ServiceContext } from '../../ServiceContext';
import { findWholeMonths, getMonthRange } from '../calendarMonths';
import { requireReportAccess } from '../reportAccess';

/** Amounts are net of refunds and voids. All amount-only lines form one row whose product fields are null. */
export interface ProductSales {
  productId: string | null;
  productName: string | null;
  categoryName: string | null;
  unit: Unit | null;
  quantity: Quantity;
  totalSales: Money;
  netSales: Money;
  costAmount: Money;
  profit: Money;
}

function selectSaleLines({ startDate, endDate }: DateRange) {
  return sql`
    select coalesce(productId, ''), quantity * packSize, lineTotal, vatAmount, costAmount
    from document cross join saleLine on documentId = document.id
    where businessDate between ${startDate} and ${endDate}`;
}

/** Reads monthly totals for the whole months of range, and sale lines only for the days at its edges. */
function selectSoldAmounts(range: DateRange) {
  const wholeMonths = findWholeMonths(range);
  if (!wholeMonths) return selectSaleLines(range);
  return sql`
    select productId, quantity, grossAmount, vatAmount, costAmount
    from productMonthTotal
    where businessMonth between substr(${wholeMonths.startDate}, 1, 7) and substr(${wholeMonths.endDate}, 1, 7)
    union all ${selectSaleLines({ ...range, endDate: addCalendarDays(wholeMonths.startDate, -1) })}
    union all ${selectSaleLines({ ...range, startDate: addCalendarDays(wholeMonths.endDate, 1) })}`;
}

/** Extends range to the end of its last month if no sale follows it there, as when it ends today. */
async function completeLastMonth({ database }: ServiceContext, range: DateRange): Promise<DateRange> {
  const { endDate } = getMonthRange(range.endDate);
  const laterDay = await database
    .selectFrom('salesDayTotal')
    .select('businessDate')
    .where('businessDate', '>', range.endDate)
    .where('businessDate', '<=', endDate)
    .limit(1)
    .executeTakeFirst();
  return laterDay ? range : { ...range, endDate };
}

/** Returns one row per product sold, refunded or voided in range, highest totalSales first. */
export async function getProductSales(context: ServiceContext, range: DateRange): Promise<ProductSales[]> {
  await requireReportAccess(context, 'productSales', range);
  const soldAmounts = selectSoldAmounts(await completeLastMonth(context, range));
  const { rows } = await sql<ProductSales>`
    with sold (productId, quantity, grossAmount, vatAmount, costAmount) as (${soldAmounts}),
    total as (
      select productId, sum(quantity) as quantity, sum(grossAmount) as totalSales,
        sum(grossAmount - vatAmount) as netSales, sum(costAmount) as costAmount
      from sold
      group by productId
    )
    select product.id as productId, product.name as productName, category.name as categoryName, unit,
      quantity, totalSales, netSales, costAmount, netSales - costAmount as profit
    from total
    left join product on product.id = total.productId
    left join category on category.id = product.categoryId
    where (quantity, totalSales, netSales, costAmount) <> (0, 0, 0, 0)
    order by totalSales desc, product.searchText`.execute(context.database);
  return rows;
}
