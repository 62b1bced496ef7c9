import { sql } from 'kysely';

import type { Money } from '@/domain/money';

import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { getRole } from '../session/role';

export interface PriceHistoryEntry {
  /** Numbers the product's entries from the oldest. */
  entryNumber: number;
  field: 'salePrice' | 'costPrice';
  price: Money;
  /** Null on the price that the product was created with. */
  previousPrice: Money | null;
  /** The patch's logical time, which follows the clock. */
  changedAt: number;
}

/** Returns a page of a product's price patches, newest first. Only the owner gets those of costPrice. */
export async function listPriceHistory(
  context: ServiceContext,
  { productId, cursor }: { productId: string; cursor?: number | null },
): Promise<Page<PriceHistoryEntry, number>> {
  const fields = (await getRole(context)) === 'owner' ? ['salePrice', 'costPrice'] : ['salePrice'];
  const { rows } = await sql<PriceHistoryEntry>`
    with entry as (
      select row_number() over (order by logicalTime, deviceId, key) as entryNumber,
        key as field,
        value as price,
        lag(value) over (partition by key order by logicalTime, deviceId) as previousPrice,
        logicalTime as changedAt
      from changeLog cross join json_each(patch)
      where entityId = ${productId} and key in (${sql.join(fields)})
    )
    select * from entry
    where price <> coalesce(previousPrice, 0) and entryNumber < ${cursor ?? Number.MAX_SAFE_INTEGER}
    order by entryNumber desc limit ${PAGE_LIMIT}`.execute(context.database);
  return createPage(rows, (entry) => entry.entryNumber);
}
