import * as v from 'valibot';

import type { useForm } from '@/components/form/useForm';
import { positiveQuantitySchema, quantitySchema } from '@/domain/inputSchemas';
import type { Quantity } from '@/domain/quantity';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { deliveryInputSchema, deliveryLineInputSchema } from '@/services/deliveries/deliveryInputSchema';

export const ADJUSTMENT_REASONS = ['receive', 'damage', 'correction'] as const;

const commonEntries = {
  ...v.pick(deliveryInputSchema, ['supplierId', 'method', 'note']).entries,
  ...v.pick(deliveryLineInputSchema, ['unitCost', 'expiryDate']).entries,
  /** The batch that damaged goods are taken from. Null consumes the earliest dates. */
  batchDate: deliveryLineInputSchema.entries.expiryDate,
};

export const adjustmentSchema = v.variant('reason', [
  v.object({ ...commonEntries, reason: v.picklist(['receive', 'damage']), quantity: positiveQuantitySchema }),
  v.object({ ...commonEntries, reason: v.literal('correction'), quantity: quantitySchema }),
]);

export type Adjustment = v.InferOutput<typeof adjustmentSchema>;
type AdjustmentValues = Omit<Adjustment, 'quantity'> & { quantity: Quantity | null };

export interface AdjustmentFieldsProps {
  form: ReturnType<typeof useForm<AdjustmentValues, Adjustment>>;
  product: ProductDetail;
}

/** A correction's typedQuantity is the counted total; the others' is the size of the change. */
export function calculateAdjustedQuantity(
  currentQuantity: Quantity,
  reason: Adjustment['reason'],
  typedQuantity: Quantity,
): Quantity {
  if (reason === 'correction') return typedQuantity;
  return reason === 'receive' ? currentQuantity + typedQuantity : currentQuantity - typedQuantity;
}

export function createAdjustmentValues(product: ProductDetail): AdjustmentValues {
  return {
    reason: 'receive',
    quantity: null,
    unitCost: product.costs?.costPrice || null,
    expiryDate: null,
    batchDate: null,
    method: 'transfer',
    supplierId: product.supplierId,
    note: '',
  };
}
