import { sumBy } from 'es-toolkit/math';

import { priceDeliveryLine } from '@/domain/deliveryPricing';

import { createPage, PAGE_LIMIT } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { getDeliveryDraft, type DeliveryDraftInput } from './deliveryDraft';
import { selectProductSummaries } from '../catalog/productSummary';
import { requireOwnerRole } from '../session/role';

export type DeliveryProduct = Awaited<ReturnType<typeof getDeliveryProduct>>;
export type DeliveryDraftSummary = Awaited<ReturnType<typeof getDeliveryDraftSummary>>;

export async function getDeliveryProduct(context: ServiceContext, input: { productId: string }) {
  await requireOwnerRole(context);
  return selectProductSummaries(context.database)
    .select('product.costPrice')
    .where('product.id', '=', input.productId)
    .executeTakeFirstOrThrow();
}

/** Returns a page of lines with their products, most recently scanned first. */
export async function listDeliveryDraftLines(
  context: ServiceContext,
  { draftId, cursor }: DeliveryDraftInput & { cursor?: number | null },
) {
  await requireOwnerRole(context);
  const linePage = context.database
    .selectFrom('deliveryDraftLine')
    .selectAll()
    .where('draftId', '=', draftId)
    .where('sequenceNumber', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_LIMIT);
  const rows = await selectProductSummaries(context.database)
    .innerJoin(linePage.as('line'), 'line.productId', 'product.id')
    .select(['product.costPrice', 'line.id as lineId', 'line.quantity as lineQuantity', 'sequenceNumber'])
    .select(['unitCost', 'fixedAmount', 'expiryDate', 'newSalePrice'])
    .orderBy('sequenceNumber', 'desc')
    .execute();
  const lines = rows.map(
    ({
      lineId,
      lineQuantity,
      sequenceNumber,
      unitCost,
      fixedAmount,
      expiryDate,
      newSalePrice,
      ...product
    }) => ({
      id: lineId,
      quantity: lineQuantity,
      sequenceNumber,
      unitCost,
      fixedAmount,
      expiryDate,
      newSalePrice,
      product,
    }),
  );
  return createPage(lines, (line) => line.sequenceNumber);
}

export async function getDeliveryDraftSummary(context: ServiceContext, input: DeliveryDraftInput) {
  const draft = await getDeliveryDraft(context, input);
  const lines = await context.database
    .selectFrom('deliveryDraftLine')
    .crossJoin('product')
    .select(['quantity', 'unitCost', 'fixedAmount', 'costPrice', 'vatRateBasisPoints'])
    .whereRef('product.id', '=', 'productId')
    .where('draftId', '=', input.draftId)
    .execute();
  const amounts = lines.map((line) => priceDeliveryLine(line, draft.isVatIncluded));
  return {
    ...draft,
    lineCount: lines.length,
    netTotal: sumBy(amounts, (line) => line.netAmount),
    vatTotal: sumBy(amounts, (line) => line.vatAmount),
    uncostedLineCount: amounts.filter((line) => line.netAmount === 0).length,
  };
}
