import * as v from 'valibot';

import { UNITS } from '../quantity';

/** value is in basis points for `percent`, and in minor units for `money`. */
const discountSchema = v.object({ kind: v.picklist(['percent', 'money']), value: v.number() });

const cartLineSchema = v.object({
  id: v.string(),
  /** Null on an amount-only line. */
  productId: v.nullable(v.string()),
  name: v.string(),
  unit: v.picklist(UNITS),
  quantity: v.number(),
  packSize: v.number(),
  unitPrice: v.number(),
  vatRateBasisPoints: v.number(),
  /** Replaces unitPrice × quantity: the total of a price label, or the amount that a customer asked for. */
  fixedAmount: v.nullable(v.number()),
  discount: v.nullable(discountSchema),
});

export const cartSchema = v.object({
  /** Becomes the id of the sale. */
  id: v.string(),
  /** Newest first. */
  lines: v.array(cartLineSchema),
  discount: v.nullable(discountSchema),
});

export type Discount = v.InferOutput<typeof discountSchema>;
export type CartLine = v.InferOutput<typeof cartLineSchema>;
export type NewCartLine = Omit<CartLine, 'id'>;
export type Cart = v.InferOutput<typeof cartSchema>;
