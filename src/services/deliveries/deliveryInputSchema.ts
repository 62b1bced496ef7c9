import * as v from 'valibot';

import { DELIVERY_METHODS } from '@/domain/deliveryPricing';
import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  noteSchema,
  positiveQuantitySchema,
} from '@/domain/inputSchemas';

export const deliveryLineInputSchema = v.object({
  productId: idSchema,
  quantity: positiveQuantitySchema,
  /** Defaults to the product's costPrice. */
  unitCost: v.nullish(amountSchema, null),
  /** Replaces unitCost × quantity. */
  fixedAmount: v.nullish(amountSchema, null),
  /** The batch that a delivery adds to, or that a return consumes first. */
  expiryDate: v.nullish(calendarDateSchema, null),
  /** A sale price that takes effect with the delivery. */
  newSalePrice: v.nullish(amountSchema, null),
});

export const deliveryInputSchema = v.object({
  /** The draft's id, which makes the command idempotent. */
  id: v.optional(idSchema),
  supplierId: v.nullish(idSchema, null),
  method: v.optional(v.picklist(DELIVERY_METHODS), 'transfer'),
  /** Whether unitCost and fixedAmount include VAT. */
  isVatIncluded: v.optional(v.boolean(), false),
  note: v.optional(noteSchema, ''),
  lines: v.pipe(v.array(deliveryLineInputSchema), v.nonEmpty('valueRequired')),
});

export type DeliveryFields = v.InferOutput<typeof deliveryInputSchema>;
