import * as v from 'valibot';

import { expiryBatchSchema, idSchema } from '@/domain/inputSchemas';

import { productInputSchema } from './productInputSchema';

const stockSnapshotSchema = v.object({
  quantity: v.pipe(v.number(), v.safeInteger()),
  batches: v.array(expiryBatchSchema),
  readAt: v.pipe(v.number(), v.safeInteger()),
});

/** An omitted field keeps its value. barcodes and batches each replace the product's whole list. */
export const productUpdateSchema = v.object({
  ...v.partial(productInputSchema).entries,
  productId: idSchema,
  /** The stock from which quantity and batches were edited. Movements recorded since then are kept. */
  stockSnapshot: v.optional(stockSnapshotSchema),
});

export type ProductUpdateInput = v.InferInput<typeof productUpdateSchema>;
export type ProductUpdate = v.InferOutput<typeof productUpdateSchema>;
