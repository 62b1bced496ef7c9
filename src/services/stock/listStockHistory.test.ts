import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';
import { sellProduct } from '@test/support/sellProduct';

import { PAGE_SIZE } from '../paging';
import { listStockHistory } from './listStockHistory';
import { recordStockLoss } from './recordStockLoss';

test('lists movements newest first with the quantity after each', async () => {
  const { context, product, productId } = await createProductFixture();
  await sellProduct(context, product, { quantity: 3000 });
  await recordStockLoss(context, { productId, quantity: 1000, note: 'Dropped' });

  expect((await listStockHistory(context, { productId })).rows).toMatchObject([
    { reason: 'damage', quantityDelta: -1000, runningQuantity: 6000, note: 'Dropped' },
    { reason: 'sale', quantityDelta: -3000, runningQuantity: 7000 },
    { reason: 'opening', quantityDelta: 10_000, runningQuantity: 10_000 },
  ]);
});

test('sums the dated and undated movements of one document', async () => {
  const { context, productId } = await createProductFixture({
    batches: [{ expiryDate: '2027-03-01', quantity: 4000 }],
  });

  expect((await listStockHistory(context, { productId })).rows).toMatchObject([{ quantityDelta: 10_000 }]);
});

test('continues the running quantity on the next page', async () => {
  const { context, product, productId } = await createProductFixture({ quantity: 100_000 });
  await Promise.all(range(PAGE_SIZE + 1).map(() => sellProduct(context, product)));

  const { nextCursor } = await listStockHistory(context, { productId });

  expect((await listStockHistory(context, { productId, cursor: nextCursor })).rows).toMatchObject([
    { reason: 'sale', runningQuantity: 99_000 },
    { reason: 'opening', runningQuantity: 100_000 },
  ]);
});
