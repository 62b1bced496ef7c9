import { sql } from 'kysely';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { PAYMENT_METHODS } from '@/domain/payment';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';

/**
 * saleCount and grossSales are net of voids. totalSales = grossSales − refundAmount, and the four payment
 * methods sum to totalSales + roundingAmount. uncostedAmount is the part of totalSales that has no cost.
 */
export const SALES_FIGURES = [
  'saleCount',
  'grossSales',
  'refundAmount',
  'totalSales',
  'cashSales',
  'cardSales',
  'transferSales',
  'creditSales',
  'roundingAmount',
  'discountAmount',
  'vatAmount',
  'costAmount',
  'profit',
  'uncostedAmount',
] as const;

export type DaySummary = Record<(typeof SALES_FIGURES)[number], number> & { businessDate: CalendarDate };

const PAYMENT_COLUMNS = sql.raw(
  PAYMENT_METHODS.map(
    (method) => `coalesce((
      select amount from paymentDayTotal where businessDate = salesDayTotal.businessDate and method = '${method}'
    ), 0) as ${method}Sales`,
  ).join(', '),
);

/** Returns one row per day that has a sale, refund or void, earliest first. */
export async function getDailySummary(context: ServiceContext, range: DateRange): Promise<DaySummary[]> {
  await requireReportAccess(context, 'dailySummary', range);
  const { rows } = await sql<DaySummary>`
    select *,
      totalSales - vatAmount - costAmount as profit,
      cashSales + cardSales + transferSales + creditSales - totalSales as roundingAmount
    from (
      select businessDate, ${PAYMENT_COLUMNS},
        sum(case documentType when 'sale' then documentCount when 'void' then -documentCount else 0 end) as saleCount,
        sum(iif(documentType = 'refund', 0, grossAmount)) as grossSales,
        sum(iif(documentType = 'refund', -grossAmount, 0)) as refundAmount,
        sum(grossAmount) as totalSales,
        sum(discountAmount) as discountAmount,
        sum(vatAmount) as vatAmount,
        sum(costAmount) as costAmount,
        sum(uncostedAmount) as uncostedAmount
      from salesDayTotal
      where businessDate between ${range.startDate} and ${range.endDate}
      group by businessDate
      order by businessDate
    )
    order by businessDate`.execute(context.database);
  return rows;
}
