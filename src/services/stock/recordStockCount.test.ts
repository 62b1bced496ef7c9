import { createProductFixture } from '@test/support/createProductFixture';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { sellProduct } from '@test/support/sellProduct';

import { recordStockCount } from './recordStockCount';
import { archiveProduct } from '../catalog/archiveProduct';

test.each([
  [8000, { inventory: 640, inventoryVariance: 160 }],
  [13_000, { inventory: 1040, inventoryVariance: -240 }],
])(
  'posts the difference between 10000 and a count of %i to inventoryVariance',
  async (countedQuantity, expectedBalances) => {
    const { context, productId } = await createProductFixture();

    await recordStockCount(context, { lines: [{ productId, countedQuantity }] });

    expect(await getAccountBalances(context)).toMatchObject(expectedBalances);
  },
);

test('stores a count that finds no difference', async () => {
  const { context, productId } = await createProductFixture();

  await recordStockCount(context, { lines: [{ productId, countedQuantity: 10_000 }] });

  expect(await context.database.selectFrom('stockCountLine').selectAll().execute()).toMatchObject([
    { expectedQuantity: 10_000, countedQuantity: 10_000, countedAt: context.clock.getTime() },
  ]);
});

test.each([10_000, undefined])(
  'keeps a sale made after countedAt, with expectedQuantity %s',
  async (expectedQuantity) => {
    const { context, product, productId, readProduct } = await createProductFixture();
    const line = { productId, countedQuantity: 8000, expectedQuantity, countedAt: context.clock.getTime() };
    context.clock.advanceTime(1000);
    await sellProduct(context, product);

    await recordStockCount(context, { lines: [line] });

    expect(await readProduct()).toMatchObject({ quantity: 7000 });
  },
);

test('skips a line that a later count has superseded', async () => {
  const { context, productId, readProduct } = await createProductFixture();
  const earlierLine = {
    productId,
    countedQuantity: 8000,
    expectedQuantity: 10_000,
    countedAt: context.clock.getTime(),
  };
  context.clock.advanceTime(1000);
  await recordStockCount(context, { lines: [{ productId, countedQuantity: 8000 }] });

  await recordStockCount(context, { lines: [earlierLine] });

  expect(await readProduct()).toMatchObject({ quantity: 8000 });
});

test('sets the counted quantity after the clock was set back', async () => {
  const { context, productId, readProduct } = await createProductFixture();
  await recordStockCount(context, { lines: [{ productId, countedQuantity: 8000 }] });
  context.clock.advanceTime(-60_000);

  await recordStockCount(context, { lines: [{ productId, countedQuantity: 5000 }] });

  expect(await readProduct()).toMatchObject({ quantity: 5000 });
});

test('skips an archived product', async () => {
  const { context, productId, readProduct } = await createProductFixture();
  await archiveProduct(context, { productId });

  await recordStockCount(context, { lines: [{ productId, countedQuantity: 8000 }] });

  expect(await readProduct()).toMatchObject({ quantity: 0 });
});

test('rejects two lines for one product', async () => {
  const { context, productId } = await createProductFixture();
  const line = { productId, countedQuantity: 8000 };

  await expect(recordStockCount(context, { lines: [line, line] })).rejects.toMatchObject({
    code: 'inputInvalid',
  });
});
