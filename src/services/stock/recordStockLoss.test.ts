import { createProductFixture } from '@test/support/createProductFixture';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { recordStockLoss } from './recordStockLoss';

const batches = [
  { expiryDate: '2027-03-01', quantity: 6000 },
  { expiryDate: '2027-06-01', quantity: 4000 },
];

test('posts the cost of the goods to inventoryLoss', async () => {
  const { context, productId } = await createProductFixture();

  await recordStockLoss(context, { productId, quantity: 2000 });

  expect(await getAccountBalances(context)).toEqual({
    inventory: 640,
    inventoryLoss: 160,
    openingEquity: -800,
  });
});

test.each([
  [null, [5000, 4000]],
  ['2027-06-01', [6000, 3000]],
])('with expiryDate %s leaves batches of %j', async (expiryDate, expectedQuantities) => {
  const { context, productId, readProduct } = await createProductFixture({ batches });

  await recordStockLoss(context, { productId, quantity: 1000, expiryDate });

  expect((await readProduct()).batches.map((batch) => batch.quantity)).toEqual(expectedQuantities);
});

test.each([
  ['the stock', { quantity: 10_001 }],
  ['the chosen batch', { quantity: 4001, expiryDate: '2027-06-01' }],
  ['a batch that does not exist', { quantity: 1000, expiryDate: '2027-09-01' }],
])('rejects more than %s holds', async (_description, loss) => {
  const { context, productId } = await createProductFixture({ batches });

  await expect(recordStockLoss(context, { productId, ...loss })).rejects.toMatchObject({
    code: 'lossExceedsStock',
  });
});
