import { sql, type RawBuilder } from 'kysely';

import type { Database } from '@/database/Database';
import { bindList, containsSearchTerms } from '@/database/sqlFragments';
import { normalizeDigits } from '@/domain/decimalText';

import { planProductSearch } from '../catalog/planProductSearch';
import { PAGE_LIMIT } from '../paging';
import { getDeviceCode } from './getNextReceiptNumber';

export interface SaleSortKey {
  occurredAt: number;
  id: string;
}

const MAXIMUM_SORT_KEY: SaleSortKey = { occurredAt: Number.MAX_SAFE_INTEGER, id: '' };

/** query is a whole receipt number, or the number without its phone's code. */
async function findSaleIdsByReceiptNumber(database: Database, query: string): Promise<string[]> {
  const text = normalizeDigits(query).replace(/[#\s]/g, '').toUpperCase();
  const devices = await database.selectFrom('device').select('id').execute();
  const receiptNumbers = [text, ...devices.map((device) => `${getDeviceCode(device.id)}-${text}`)];
  const sales = await database
    .selectFrom('sale')
    .select('documentId')
    .where('receiptNumber', 'in', bindList(receiptNumbers))
    .execute();
  return sales.map((sale) => sale.documentId);
}

function selectCustomerSales(query: string, cursor: SaleSortKey) {
  return sql<SaleSortKey>`
    select occurredAt, document.id
    from customer
      cross join sale on sale.customerId = customer.id
      cross join document on document.id = sale.documentId
    where ${containsSearchTerms('customer.searchText', query)}
      and type = 'sale' and (occurredAt, document.id) < (${cursor.occurredAt}, ${cursor.id})
    order by occurredAt desc, document.id desc limit ${PAGE_LIMIT}`;
}

/** With this order and limit, SQLite leaves each product's index range at the first row that is too old. */
function selectTrackedProductSales(productIds: RawBuilder<unknown>, cursor: SaleSortKey) {
  return sql<SaleSortKey>`
    select distinct documentId as id, occurredAt from stockMovement
    where productId in (${productIds})
      and reason = 'sale' and (occurredAt, documentId) < (${cursor.occurredAt}, ${cursor.id})
    order by occurredAt desc, documentId desc limit ${PAGE_LIMIT}`;
}

/** An untracked product has no stock movements, so this scans the sales of the months in which it sold. */
function selectUntrackedProductSales(productIds: RawBuilder<unknown>, cursor: SaleSortKey) {
  return sql<SaleSortKey>`
    with untrackedProduct as materialized (${productIds} and not tracksStock),
      matchingMonth as materialized (
        select month from (select distinct substr(businessDate, 1, 7) as month from salesDayTotal)
        where exists (
          select 1 from productMonthTotal where businessMonth = month and productId in untrackedProduct
        )
      )
    select occurredAt, id from document
    where businessDate in (
        select businessDate from salesDayTotal where substr(businessDate, 1, 7) in matchingMonth
      )
      and (occurredAt, id) < (${cursor.occurredAt}, ${cursor.id})
      and exists (
        select 1 from saleLine where documentId = document.id and quantity > 0 and productId in untrackedProduct
      )
    order by businessDate desc, occurredAt desc, id desc limit ${PAGE_LIMIT}`;
}

/**
 * Returns the sales with the receipt number in query, if there are any. Otherwise returns up to a page of
 * the latest sales before cursor for each kind of match: customer, tracked product and untracked product.
 */
export async function searchSaleIds(
  database: Database,
  query: string,
  cursor: SaleSortKey = MAXIMUM_SORT_KEY,
): Promise<string[]> {
  const receiptSaleIds = await findSaleIdsByReceiptNumber(database, query);
  if (receiptSaleIds.length > 0) return receiptSaleIds;

  const search = await planProductSearch(database, query);
  const productIds = sql`select id from product
    where (${search.condition} or id in ${bindList(search.productIds)})`;
  const { rows } = await sql<{ id: string }>`
    select id from (${selectCustomerSales(query, cursor)})
    union select id from (${selectTrackedProductSales(productIds, cursor)})
    union select id from (${selectUntrackedProductSales(productIds, cursor)})`.execute(database);
  return rows.map((row) => row.id);
}
