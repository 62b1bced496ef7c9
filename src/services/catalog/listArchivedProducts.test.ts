import { createTestContext } from '@test/support/createTestContext';

import { archiveProduct } from './archiveProduct';
import { createProduct, createProducts } from './createProduct';
import { listArchivedProducts } from './listArchivedProducts';

/** Queries a catalog in which Milk is active, and Rice and Bread are archived. */
async function listArchivedNames(query) {
  const context = await createTestContext();
  await createProduct(context, { name: 'Milk', salePrice: 119 });
  const productIds = await createProducts(context, [
    { name: 'Rice', sku: 'GR-7', salePrice: 165 },
    { name: 'Bread', salePrice: 110 },
  ]);
  for (const productId of productIds) await archiveProduct(context, { productId });
  return (await listArchivedProducts(context, { query })).rows.map((product) => product.name);
}

test('lists the archived products in name order', async () => {
  expect(await listArchivedNames('')).toEqual(['Bread', 'Rice']);
});

test.each([
  ['name', 'rice'],
  ['SKU', 'gr-7'],
])('finds an archived product by its %s', async (_fieldName, query) => {
  expect(await listArchivedNames(query)).toEqual(['Rice']);
});

test('does not match an active product', async () => {
  expect(await listArchivedNames('milk')).toEqual([]);
});
