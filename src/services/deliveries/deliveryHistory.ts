import { sql, type InferResult } from 'kysely';

import type { Database } from '@/database/Database';

import { selectProductSummaries } from '../catalog/productSummary';
import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import type { DeliveryDocumentType } from './deliveryDocument';
import { requireOwnerRole } from '../session/role';

function selectDeliveries(database: Database) {
  return database
    .selectFrom('delivery')
    .crossJoin('document')
    .leftJoin('supplier', 'supplier.id', 'delivery.supplierId')
    .whereRef('document.id', '=', 'delivery.documentId')
    .selectAll('delivery')
    .select([
      'document.type',
      'document.occurredAt',
      'document.note',
      'supplier.name as supplierName',
      sql<number>`(select max(lineNumber) from deliveryLine where documentId = document.id)`.as('lineCount'),
    ])
    .$narrowType<{ type: DeliveryDocumentType }>();
}

export type DeliverySummary = InferResult<ReturnType<typeof selectDeliveries>>[number];
export type DeliveryDetail = Awaited<ReturnType<typeof getDeliveryDetail>>;

/** Returns a page of deliveries and supplier returns, newest first: UUIDv7 ids ascend with time. */
export async function listDeliveries(
  context: ServiceContext,
  { supplierId, cursor }: { supplierId?: string; cursor?: string | null },
): Promise<Page<DeliverySummary, string>> {
  await requireOwnerRole(context);
  let deliveries = selectDeliveries(context.database);
  if (supplierId) deliveries = deliveries.where('delivery.supplierId', '=', supplierId);
  if (cursor) deliveries = deliveries.where('delivery.documentId', '<', cursor);
  const rows = await deliveries.orderBy('delivery.documentId', 'desc').limit(PAGE_LIMIT).execute();
  return createPage(rows, (delivery) => delivery.documentId);
}

export async function getDeliveryDetail(context: ServiceContext, { documentId }: { documentId: string }) {
  await requireOwnerRole(context);
  const delivery = await selectDeliveries(context.database)
    .where('delivery.documentId', '=', documentId)
    .executeTakeFirstOrThrow();
  const lines = await context.database
    .selectFrom('deliveryLine')
    .innerJoin(selectProductSummaries(context.database).as('product'), 'product.id', 'deliveryLine.productId')
    .selectAll('deliveryLine')
    .select(['product.name', 'product.unit', 'product.icon', 'product.tint'])
    .where('documentId', '=', documentId)
    .orderBy('lineNumber')
    .execute();
  return { ...delivery, lines };
}
