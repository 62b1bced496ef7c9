import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { sql, type SqlBool } from 'kysely';

import type { CalendarDate } from '@/domain/calendarDate';

import { getCurrentDate } from '../getCurrentDate';
import type { ServiceContext } from '../ServiceContext';
import { buildStockFilterConditions, IS_ACTIVE_BY_PRIMARY_KEY } from '../stock/buildStockFilterConditions';

const NAMED_PRODUCT_LIMIT = 5;

/** The products that one alert is about. names holds only the first few. */
export interface ProductGroup {
  names: string[];
  productCount: number;
}

function toProductGroup(rows: readonly { name: string; productCount: number }[]): ProductGroup {
  return { names: rows.map((row) => row.name), productCount: rows[0]?.productCount ?? 0 };
}

export function mergeProductGroups(groups: readonly ProductGroup[]): ProductGroup {
  const names = uniq(groups.flatMap((group) => group.names));
  const unnamedCount = sumBy(groups, (group) => group.productCount - group.names.length);
  return { names: names.slice(0, NAMED_PRODUCT_LIMIT), productCount: names.length + unnamedCount };
}

/** Returns the products with stock that expires on each of the next dateLimit expiry dates. */
export async function groupProductsByExpiryDate(
  { database, clock }: ServiceContext,
  dateLimit: number,
): Promise<Record<CalendarDate, ProductGroup>> {
  const { rows } = await sql<{ expiryDate: CalendarDate; name: string; productCount: number }>`
    select expiryDate, name, productCount from (
      select expiryDate, name,
        count(*) over (partition by expiryDate) as productCount,
        row_number() over (partition by expiryDate order by searchText) as nameRank,
        dense_rank() over (order by expiryDate) as dateRank
      from expiryBatch cross join product on product.id = productId
      where quantity > 0 and expiryDate >= ${getCurrentDate(clock)} and tracksStock and not isArchived
    ) where nameRank <= ${NAMED_PRODUCT_LIMIT} and dateRank <= ${dateLimit}
    order by expiryDate, nameRank`.execute(database);
  return mapValues(
    groupBy(rows, (row) => row.expiryDate),
    toProductGroup,
  );
}

export async function groupProductsByStockLevel(
  { database, clock }: ServiceContext,
  filter: 'low' | 'out',
): Promise<ProductGroup> {
  const rows = await database
    .selectFrom('product')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select(['name', sql<number>`count(*) over ()`.as('productCount')])
    .where(IS_ACTIVE_BY_PRIMARY_KEY)
    // A product without a threshold has not opted in to stock alerts.
    .where('lowStockThreshold', '>', 0)
    .where(buildStockFilterConditions(getCurrentDate(clock))[filter])
    .orderBy('searchText')
    .limit(NAMED_PRODUCT_LIMIT)
    .execute();
  return toProductGroup(rows);
}

/** Counts each product once that is low, out, expiring or expired. */
export async function countAlertedProducts({ database, clock }: ServiceContext): Promise<number> {
  const { low, out, expiring, expired } = buildStockFilterConditions(getCurrentDate(clock));
  const { productCount } = await database
    .selectFrom('product')
    .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
    .select(({ fn }) => fn.countAll<number>().as('productCount'))
    .where(IS_ACTIVE_BY_PRIMARY_KEY)
    .where(sql<SqlBool>`(${low} or ${out} or ${expiring} or ${expired})`)
    .executeTakeFirstOrThrow();
  return productCount;
}
