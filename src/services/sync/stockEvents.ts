import { keyBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import { bindList } from '@/database/sqlFragments';
import type { ExpiryBatch } from '@/domain/expiryBatches';
import type { RecordedCount, StockEvent } from '@/domain/stockReplay';

import type { ServiceContext } from '../ServiceContext';
import { buildEntriesAfter, type VersionVector } from './versionVector';

/** valueDelta is not the cost when the recording phone's stock was negative. */
const TOTAL_COST = sql`case
  when type in ('refund', 'void') then (
    select -costAmount from saleLine where documentId = document.id and lineNumber = sourceLineNumber)
  when type = 'delivery' then (
    select netAmount from deliveryLine where documentId = document.id and lineNumber = sourceLineNumber)
  when type = 'openingStock' then sum(valueDelta)
end`;

const COST_PRICE = sql`(
  select patch ->> 'costPrice' from changeLog as edit
  where entityId = productId and edit.logicalTime < changeLog.logicalTime and patch ->> 'costPrice' is not null
  order by edit.logicalTime desc, edit.deviceId desc limit 1
)`;

/** Matches every product without productIds. The unary plus keeps SQLite off the product history index. */
function buildProductFilter(productIds: readonly string[] | undefined) {
  return productIds ? sql`+productId in ${bindList(productIds)}` : sql`true`;
}

/** Returns the events beyond versionVector in log order. */
export async function listStockEvents(
  { database }: ServiceContext,
  versionVector: VersionVector,
  productIds?: readonly string[],
): Promise<StockEvent[]> {
  const { rows } = await sql<Omit<StockEvent, 'batchDeltas'> & { batchDeltas: string }>`
    select productId, type as documentType, document.deviceId, logicalTime, document.occurredAt,
      sum(quantityDelta) as quantityDelta, sum(valueDelta) as valueDelta,
      json_group_array(json_object('expiryDate', expiryDate, 'quantity', quantityDelta))
        filter (where expiryDate is not null) as batchDeltas,
      min(lineNumber), expiryDate as firstExpiryDate,
      ${TOTAL_COST} as totalCost, coalesce(${COST_PRICE}, 0) as costPrice
    from ${buildEntriesAfter(versionVector)}
      cross join stockMovement on stockMovement.documentId = changeLog.documentId
      cross join document on document.id = changeLog.documentId
    where ${buildProductFilter(productIds)}
    group by logicalTime, changeLog.deviceId, sourceLineNumber, productId
    order by logicalTime, changeLog.deviceId, sourceLineNumber`.execute(database);
  return rows.map((row) => ({ ...row, batchDeltas: JSON.parse(row.batchDeltas) as ExpiryBatch[] }));
}

/** Returns, by product id, the count with the greatest logicalTime among the entries beyond versionVector. */
export async function findLatestCounts(
  { database }: ServiceContext,
  versionVector: VersionVector,
  productIds?: readonly string[],
): Promise<Record<string, RecordedCount>> {
  const { rows } = await sql<RecordedCount>`
    select productId, document.deviceId, logicalTime, countedQuantity, countedAt, occurredAt as recordedAt
    from ${buildEntriesAfter(versionVector)}
      cross join stockCountLine on stockCountLine.documentId = changeLog.documentId
      cross join document on document.id = changeLog.documentId
    where ${buildProductFilter(productIds)}
    order by logicalTime, changeLog.deviceId`.execute(database);
  return keyBy(rows, (count) => count.productId);
}
