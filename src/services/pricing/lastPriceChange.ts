import * as v from 'valibot';

import { readLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

const priceEditSchema = v.object({ id: v.string(), oldPrice: v.number(), newPrice: v.number() });

/** id identifies a product, or the barcode of a pack. */
export type PriceEdit = v.InferOutput<typeof priceEditSchema>;

const priceEditsSchema = v.object({
  productEdits: v.array(priceEditSchema),
  packEdits: v.array(priceEditSchema),
});
const priceChangeSummarySchema = v.nullable(v.object({ changedAt: v.number(), productCount: v.number() }));

export type PriceEdits = v.InferOutput<typeof priceEditsSchema>;

/** Null when there is nothing to undo. */
export const LAST_PRICE_CHANGE: LocalValue<v.InferOutput<typeof priceChangeSummarySchema>> = {
  key: 'lastPriceChange',
  schema: priceChangeSummarySchema,
  defaultValue: null,
};

/** Separate from LAST_PRICE_CHANGE, because it grows with the catalog and only an undo reads it. */
export const LAST_PRICE_EDITS: LocalValue<PriceEdits> = {
  key: 'lastPriceEdits',
  schema: priceEditsSchema,
  defaultValue: { productEdits: [], packEdits: [] },
};

export function findLastPriceChange(context: ServiceContext) {
  return readLocalValue(context, LAST_PRICE_CHANGE);
}
