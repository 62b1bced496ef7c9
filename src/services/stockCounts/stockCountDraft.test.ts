import { createTestContext, TEST_START_TIME } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { getStockState } from '@test/support/getStockState';
import { sellProduct } from '@test/support/sellProduct';

import { addCountedQuantity } from './countedQuantity';
import { postStockCountDraft } from './postStockCountDraft';
import { reviewStockCount } from './reviewStockCount';
import { startStockCount } from './stockCountDraft';
import { getStockCountProgress, listUncountedProducts } from './stockCountProgress';
import { createCategory } from '../catalog/categories';
import { createProduct } from '../catalog/createProduct';
import { openShift } from '../shifts/openShift';
import { recordStockCount } from '../stock/recordStockCount';

/** Starts a count of the Dairy category, whose two products have 10 units each. */
async function startDairyCount() {
  const context = await createTestContext();
  const { id: categoryId } = await createCategory(context, { name: 'Dairy' });
  const addProduct = (fields) =>
    createProduct(context, { salePrice: 119, costPrice: 80, quantity: 10_000, categoryId, ...fields });
  const milk = await addProduct({ name: 'Milk' });
  const butter = await addProduct({ name: 'Butter' });
  await openShift(context, { openingFloat: 0 });
  await startStockCount(context, { categoryId });

  async function countProduct(product, quantity) {
    context.clock.advanceTime(1000);
    await addCountedQuantity(context, { productId: product.id, quantity });
    context.clock.advanceTime(1000);
  }
  return { context, milk, butter, addProduct, countProduct };
}

test('keeps a sale made after the product was counted', async () => {
  const { context, milk, countProduct } = await startDairyCount();
  await countProduct(milk, 8000);
  await sellProduct(context, milk);

  await postStockCountDraft(context);

  expect(await getStockState(context, milk.id)).toMatchObject({ quantity: 7000 });
});

test('keeps a sale made between two scans of one product', async () => {
  const { context, milk, countProduct } = await startDairyCount();
  await countProduct(milk, 5000);
  await sellProduct(context, milk);
  await countProduct(milk, 3000);

  await postStockCountDraft(context);

  expect(await getStockState(context, milk.id)).toMatchObject({ quantity: 7000 });
});

test('does not subtract a sale that occurred before the count but was stored after it', async () => {
  const { context, milk, countProduct } = await startDairyCount();
  await countProduct(milk, 8000);
  context.clock.setTime(TEST_START_TIME);
  await sellProduct(context, milk);

  await postStockCountDraft(context);

  expect(await getStockState(context, milk.id)).toMatchObject({ quantity: 8000 });
});

test('leaves uncounted products unchanged', async () => {
  const { context, milk, butter, countProduct } = await startDairyCount();
  await countProduct(milk, 8000);

  await postStockCountDraft(context);

  expect(await getStockState(context, butter.id)).toMatchObject({ quantity: 10_000 });
});

test('posts the value that the review showed', async () => {
  const { context, milk, butter, countProduct } = await startDairyCount();
  await countProduct(butter, 11_000);
  await countProduct(milk, 7000);

  const { differences } = await reviewStockCount(context);
  await postStockCountDraft(context);

  expect(differences).toMatchObject([
    { name: 'Milk', quantityDifference: -3000, valueDifference: -240 },
    { name: 'Butter', quantityDifference: 1000, valueDifference: 80 },
  ]);
  expect(await getAccountBalances(context)).toMatchObject({ inventoryVariance: 160 });
});

test('drops a line whose product was corrected by a later count', async () => {
  const { context, milk, countProduct } = await startDairyCount();
  await countProduct(milk, 8000);

  await recordStockCount(context, { lines: [{ productId: milk.id, countedQuantity: 8000 }] });

  expect(await reviewStockCount(context)).toMatchObject({ differences: [] });
});

test('rejects a product of another category', async () => {
  const { addProduct, countProduct } = await startDairyCount();
  const cola = await addProduct({ name: 'Cola', categoryId: null });

  await expect(countProduct(cola, 1000)).rejects.toMatchObject({ code: 'productOutsideCount' });
});

test('rejects an untracked product', async () => {
  const { addProduct, countProduct } = await startDairyCount();
  const milkshake = await addProduct({ name: 'Milkshake', tracksStock: false });

  await expect(countProduct(milkshake, 1000)).rejects.toMatchObject({ code: 'countedProductUntracked' });
});

test("lists the category's tracked products that remain to be counted", async () => {
  const { context, milk, addProduct, countProduct } = await startDairyCount();
  await addProduct({ name: 'Cola', categoryId: null });
  await addProduct({ name: 'Milkshake', tracksStock: false });

  await countProduct(milk, 1000);

  expect((await listUncountedProducts(context, {})).rows).toMatchObject([{ name: 'Butter' }]);
});

test('ends the count when it is posted', async () => {
  const { context, milk, countProduct } = await startDairyCount();
  await countProduct(milk, 10_000);

  await postStockCountDraft(context);

  expect(await getStockCountProgress(context)).toBeNull();
});
