import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { PaymentMethod } from '@/domain/payment';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';

import type { SeededRandom } from '../createSeededRandom';
import { DEMO_PRODUCTS, type DemoProduct } from './demoCatalog';

const WEIGHTED_METHODS: PaymentMethod[] = [
  'cash',
  'cash',
  'cash',
  'cash',
  'cash',
  'card',
  'card',
  'card',
  'credit',
];

export interface PlannedSale {
  method: PaymentMethod;
  lines: { product: DemoProduct; quantity: Quantity }[];
}

function planSale({ drawInteger, drawItem }: SeededRandom): PlannedSale {
  const products = uniq(range(drawInteger(1, 7)).map(() => drawItem(DEMO_PRODUCTS)));
  return {
    method: drawItem(WEIGHTED_METHODS),
    lines: products.map((product) => ({
      product,
      quantity: product.kind === 'weighed' ? drawInteger(60, 360) * 5 : drawItem([1, 1, 2, 3]) * ONE_UNIT,
    })),
  };
}

/** Returns each day's sales. They are planned first, so that the opening stock can be set to cover them. */
export function planDemoSales(random: SeededRandom, dayCount: number): PlannedSale[][] {
  return range(dayCount).map(() => range(random.drawInteger(7, 14)).map(() => planSale(random)));
}
