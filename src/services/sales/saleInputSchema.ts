import * as v from 'valibot';

import {
  amountSchema,
  idSchema,
  nameSchema,
  positiveQuantitySchema,
  rateSchema,
} from '@/domain/inputSchemas';
import { PAYMENT_METHODS } from '@/domain/payment';

import { packSizeSchema } from '../catalog/productInputSchema';

const saleLineInputSchema = v.object({
  /** Null on an amount-only line, which alone uses name and vatRateBasisPoints. */
  productId: v.nullish(idSchema, null),
  name: v.optional(v.union([v.literal(''), nameSchema]), ''),
  vatRateBasisPoints: v.optional(rateSchema),
  quantity: positiveQuantitySchema,
  packSize: v.optional(packSizeSchema, 1),
  unitPrice: amountSchema,
  fixedAmount: v.nullish(amountSchema, null),
  lineDiscount: v.optional(amountSchema, 0),
});

const salePaymentSchema = v.object({
  method: v.picklist(PAYMENT_METHODS),
  amount: amountSchema,
  tendered: v.nullish(amountSchema, null),
});

export const saleInputSchema = v.object({
  /** The cart's id, which makes the command idempotent. */
  id: idSchema,
  lines: v.pipe(v.array(saleLineInputSchema), v.nonEmpty('valueRequired')),
  cartDiscount: v.optional(amountSchema, 0),
  payments: v.pipe(v.array(salePaymentSchema), v.nonEmpty('valueRequired')),
  customerId: v.nullish(idSchema, null),
  isCreditLimitConfirmed: v.optional(v.boolean(), false),
});

export type SaleInput = v.InferInput<typeof saleInputSchema>;
export type SaleFields = v.InferOutput<typeof saleInputSchema>;
