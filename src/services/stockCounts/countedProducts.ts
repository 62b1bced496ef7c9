import { sql, type SqlBool } from 'kysely';

import { selectProductSummaries } from '../catalog/productSummary';
import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { getQuantitiesAtCountTime } from '../stock/getQuantitiesAtCountTime';

/** Selects the draft's lines, except those of products that were since archived, untracked or recounted. */
export function selectCountLines({ database, clock }: ServiceContext) {
  return database
    .selectFrom('stockCountDraftLine as line')
    .crossJoin(selectProductSummaries(database).as('product'))
    .whereRef('product.id', '=', 'line.productId')
    .where('product.isArchived', '=', 0)
    .where('product.tracksStock', '=', 1)
    .where(
      sql<SqlBool>`not exists (
        select 1 from stockCountLine
        where productId = line.productId and countedAt > line.countedAt and countedAt <= ${clock.getTime()}
      )`,
    );
}

/** Adds to each line its product, and expectedQuantity: the recorded stock at countedAt. */
export async function loadCountedProducts(context: ServiceContext, lineQuery = selectCountLines(context)) {
  await requireOwnerRole(context);
  const lines = await lineQuery.selectAll(['product', 'line']).execute();
  const expectedQuantities = await getQuantitiesAtCountTime(
    context,
    lines.map(({ productId, countedAt }) => ({ productId, countedAt })),
  );
  return lines.map((line) => ({ ...line, expectedQuantity: expectedQuantities.get(line.productId) ?? 0 }));
}

export type CountedProduct = Awaited<ReturnType<typeof loadCountedProducts>>[number];

/** Returns a page of the draft's products, most recently counted first. */
export async function listCountedProducts(
  context: ServiceContext,
  { cursor }: { cursor?: number | null },
): Promise<Page<CountedProduct, number>> {
  const lineQuery = selectCountLines(context)
    .where('line.sequenceNumber', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('line.sequenceNumber', 'desc')
    .limit(PAGE_LIMIT);
  return createPage(await loadCountedProducts(context, lineQuery), (product) => product.sequenceNumber);
}
