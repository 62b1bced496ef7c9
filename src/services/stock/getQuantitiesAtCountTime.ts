import { sql } from 'kysely';

import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';

/**
 * Returns each product's recorded quantity at its countedAt, or now without one, by product id.
 * A reconciliation corrects earlier movements, so it is never treated as a later one.
 */
export async function getQuantitiesAtCountTime(
  { database }: ServiceContext,
  lines: readonly { productId: string; countedAt?: number }[],
): Promise<Map<string, Quantity>> {
  const { rows } = await sql<{ productId: string; quantity: Quantity }>`
    with line (productId, countedAt) as (
      select value ->> 'productId', value ->> 'countedAt' from json_each(${JSON.stringify(lines)})
    )
    select productId,
      coalesce((select quantity from stockLevel where productId = line.productId), 0)
      - coalesce((select sum(quantityDelta) from stockMovement
          where productId = line.productId and occurredAt > line.countedAt and reason <> 'reconciliation'), 0)
      as quantity
    from line`.execute(database);
  return new Map(rows.map((row) => [row.productId, row.quantity]));
}
