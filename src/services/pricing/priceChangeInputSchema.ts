import * as v from 'valibot';

import { idSchema, positiveAmountSchema, rateSchema, signedAmountSchema } from '@/domain/inputSchemas';
import { BASIS_POINTS_PER_UNIT } from '@/domain/vat';

const MAXIMUM_MARGIN_BASIS_POINTS = 9900;

/** An empty scope selects every product. */
const priceScopeSchema = v.partial(
  v.object({ categoryId: idSchema, supplierId: idSchema, productIds: v.array(idSchema) }),
);

const percentChangeSchema = v.pipe(
  signedAmountSchema,
  v.check((basisPoints) => Math.abs(basisPoints) <= BASIS_POINTS_PER_UNIT, 'numberTooLarge'),
);
export const marginSchema = v.pipe(rateSchema, v.maxValue(MAXIMUM_MARGIN_BASIS_POINTS, 'numberTooLarge'));

export const priceChangeInputSchema = v.object({
  scope: priceScopeSchema,
  rule: v.variant('type', [
    v.object({ type: v.literal('percent'), value: percentChangeSchema, roundingStep: positiveAmountSchema }),
    v.object({ type: v.literal('amount'), value: signedAmountSchema, roundingStep: positiveAmountSchema }),
    v.object({ type: v.literal('margin'), value: marginSchema, roundingStep: positiveAmountSchema }),
  ]),
});

export type PriceScope = v.InferOutput<typeof priceScopeSchema>;
