import { forecastReorder } from '@/domain/reorderForecast';

import type { ServiceContext } from '../ServiceContext';
import { listReorderCandidates } from './listReorderCandidates';
import { getReorderDraft } from './reorderDraft';

export type ReorderList = Awaited<ReturnType<typeof getReorderList>>;
export type ReorderLine = ReorderList['lines'][number];

/** Returns the suggested order with the owner's edits, grouped by supplier and most urgent first. */
export async function getReorderList(context: ServiceContext) {
  const { coverageDayCount, editedQuantities } = await getReorderDraft(context);
  const editedProductIds = Object.keys(editedQuantities);
  const products = await listReorderCandidates(context, { coverageDayCount, editedProductIds });
  const lines = products
    .map((product) => {
      const forecast = forecastReorder(product, coverageDayCount);
      return {
        ...product,
        ...forecast,
        orderQuantity: editedQuantities[product.id] ?? forecast.suggestedQuantity,
      };
    })
    .filter((line) => line.suggestedQuantity > 0 || line.orderQuantity > 0);
  return { coverageDayCount, lines };
}
