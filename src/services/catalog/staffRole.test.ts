import { createProductFixture } from '@test/support/createProductFixture';

import { writeLocalValue } from '../localValues';
import { archiveProduct, reactivateProduct } from './archiveProduct';
import { archiveCategory, createCategory, updateCategory } from './categories';
import { createProduct } from './createProduct';
import { listPriceHistory } from './listPriceHistory';
import { moveCategory } from './moveCategory';
import { updateProduct } from './updateProduct';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';
import { recordStockCount } from '../stock/recordStockCount';
import { recordStockLoss } from '../stock/recordStockLoss';

async function createStaffFixture() {
  const fixture = await createProductFixture();
  const category = await createCategory(fixture.context, { name: 'Dairy' });
  await writeLocalValue(fixture.context, IS_STAFF_MODE_ACTIVE, true);
  return { ...fixture, categoryId: category.id };
}

const OWNER_COMMANDS = {
  createProduct: ({ context }) => createProduct(context, { name: 'Cola', salePrice: 95 }),
  updateProduct: ({ context, productId }) => updateProduct(context, { productId, salePrice: 1 }),
  archiveProduct: ({ context, productId }) => archiveProduct(context, { productId }),
  reactivateProduct: ({ context, productId }) => reactivateProduct(context, { productId }),
  createCategory: ({ context }) => createCategory(context, { name: 'Drinks' }),
  updateCategory: ({ context, categoryId }) =>
    updateCategory(context, { categoryId, name: 'Drinks', icon: null, tint: 'red' }),
  moveCategory: ({ context, categoryId }) => moveCategory(context, { categoryId, offset: 1 }),
  archiveCategory: ({ context, categoryId }) => archiveCategory(context, { categoryId }),
  recordStockLoss: ({ context, productId }) => recordStockLoss(context, { productId, quantity: 1000 }),
  recordStockCount: ({ context, productId }) =>
    recordStockCount(context, { lines: [{ productId, countedQuantity: 0 }] }),
};

test.each(Object.entries(OWNER_COMMANDS))('%s refuses the staff role', async (_commandName, runCommand) => {
  await expect(runCommand(await createStaffFixture())).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('getProductDetail gives the staff role no cost', async () => {
  const { readProduct } = await createStaffFixture();

  const product = await readProduct();

  expect(product.costs).toBeNull();
  expect(JSON.stringify(product)).not.toMatch(/costPrice|stockValue/);
});

test('listPriceHistory gives the staff role only sale prices', async () => {
  const { context, productId } = await createStaffFixture();

  expect((await listPriceHistory(context, { productId })).rows).toMatchObject([{ field: 'salePrice' }]);
});
