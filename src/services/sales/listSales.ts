import { sql, type InferResult, type SqlBool } from 'kysely';

import type { Database } from '@/database/Database';
import { bindList } from '@/database/sqlFragments';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';
import type { PaymentMethod } from '@/domain/payment';

import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { selectSaleDocuments } from './saleDocuments';
import { searchSaleIds, type SaleSortKey } from './searchSaleIds';
import { getRole } from '../session/role';

export type SaleListRow = InferResult<ReturnType<typeof selectListRows>>[number];
type SaleCursor = SaleSortKey & { businessDate: CalendarDate };

export interface SalesFilter {
  /** A receipt number, a customer's name or phone, or a product's name, SKU or barcode. */
  query?: string;
  /** Ignored with a query, which searches every day. */
  businessDate?: CalendarDate;
}

interface ListSalesInput extends SalesFilter {
  cursor?: SaleCursor | null;
}

const DAY_TOTAL = sql<Money | null>`(
  select sum(amount) from paymentDayTotal where businessDate = document.businessDate
)`;

function selectListRows(database: Database, { includesDayTotal }: { includesDayTotal: boolean }) {
  return selectSaleDocuments(database).select([
    'businessDate',
    (includesDayTotal ? DAY_TOTAL : sql<Money | null>`null`).as('dayTotal'),
    sql<PaymentMethod | 'split'>`(
      select iif(count(distinct method) > 1, 'split', method) from salePayment where documentId = document.id
    )`.as('method'),
    sql<string | null>`(
      select group_concat(nullif(name, ''), ' · ') from saleLine where documentId = document.id
    )`.as('lineNames'),
  ]);
}

function selectLatestIds(database: Database, { businessDate, cursor }: ListSalesInput) {
  let ids = database.selectFrom('document').select('id').where('type', 'in', ['sale', 'refund']);
  if (businessDate) ids = ids.where('businessDate', '=', businessDate);
  if (cursor) {
    ids = ids.where(
      sql<SqlBool>`(businessDate, occurredAt, id) < (${cursor.businessDate}, ${cursor.occurredAt}, ${cursor.id})`,
    );
  }
  return ids
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
}

/** A single letter is treated as no query: it matches most of a catalog, which is the slowest search. */
function normalizeQuery(query = ''): string {
  return query.trim().replace(/^\p{L}$/u, '');
}

/**
 * Returns a page of sales and refunds, newest first; a search returns only sales. A void appears as the
 * status of its sale. dayTotal is null for the staff role and in a search.
 */
export async function listSales(
  context: ServiceContext,
  input: ListSalesInput,
): Promise<Page<SaleListRow, SaleCursor>> {
  const { database } = context;
  const query = normalizeQuery(input.query);
  const ids = query
    ? bindList(await searchSaleIds(database, query, input.cursor ?? undefined))
    : selectLatestIds(database, input);
  const includesDayTotal = !query && (await getRole(context)) === 'owner';
  const rows = await selectListRows(database, { includesDayTotal })
    .where('document.id', 'in', ids)
    .$if(!query, (sales) => sales.orderBy('businessDate', 'desc'))
    .orderBy('occurredAt', 'desc')
    .orderBy('document.id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return createPage(rows, ({ businessDate, occurredAt, id }) => ({ businessDate, occurredAt, id }));
}
