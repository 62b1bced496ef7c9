import * as v from 'valibot';

import { CATALOG_ICON_NAMES } from '@/domain/appearance';
import {
  amountSchema,
  codeSchema,
  expiryBatchSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  rateSchema,
  signedQuantitySchema,
} from '@/domain/inputSchemas';
import { UNITS } from '@/domain/quantity';

const MAXIMUM_PACK_SIZE = 9999;

export const packSizeSchema = v.pipe(
  v.number('numberInvalid'),
  v.integer('numberInvalid'),
  v.minValue(1, 'numberNotPositive'),
  v.maxValue(MAXIMUM_PACK_SIZE, 'numberTooLarge'),
);

export const barcodeInputSchema = v.object({
  code: v.pipe(codeSchema, v.nonEmpty('valueRequired')),
  packSize: v.optional(packSizeSchema, 1),
  packPrice: v.nullish(amountSchema, null),
});

export const productInputSchema = v.object({
  name: nameSchema,
  barcodes: v.optional(v.array(barcodeInputSchema), []),
  sku: v.optional(codeSchema, ''),
  categoryId: v.nullish(idSchema, null),
  supplierId: v.nullish(idSchema, null),
  costPrice: v.nullish(amountSchema, 0),
  salePrice: amountSchema,
  /** Defaults to the business's rate. */
  vatRateBasisPoints: v.optional(rateSchema),
  unit: v.optional(v.picklist(UNITS), 'piece'),
  quantity: v.nullish(signedQuantitySchema, 0),
  /** The dated part of quantity. */
  batches: v.optional(v.array(expiryBatchSchema), []),
  lowStockThreshold: v.nullish(quantitySchema, 0),
  icon: v.nullish(v.picklist(CATALOG_ICON_NAMES), null),
  isFavorite: v.optional(v.boolean(), false),
  isOpenPrice: v.optional(v.boolean(), false),
  tracksStock: v.optional(v.boolean(), true),
});

export type ProductBarcode = v.InferOutput<typeof barcodeInputSchema>;
export type ProductInput = v.InferInput<typeof productInputSchema>;
export type ProductFields = v.InferOutput<typeof productInputSchema>;
