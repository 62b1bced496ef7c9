import { createProduct } from '@/services/catalog/createProduct';
import { getProductDetail } from '@/services/catalog/getProductDetail';
import type { ProductInput } from '@/services/catalog/productInputSchema';
import { openShift } from '@/services/shifts/openShift';

import { createTestContext } from './createTestContext';

/** Returns an open shift and "Milk": 10 units that cost 0.80 and sell at 1.20, unless overrides differ. */
export async function createProductFixture(overrides: Partial<ProductInput> = {}) {
  const context = await createTestContext();
  await openShift(context, { openingFloat: 0 });
  const product = await createProduct(context, {
    name: 'Milk',
    salePrice: 120,
    costPrice: 80,
    quantity: 10_000,
    ...overrides,
  });
  const productId = product.id;
  return { context, product, productId, readProduct: () => getProductDetail(context, { productId }) };
}
