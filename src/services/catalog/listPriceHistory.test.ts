import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';

import { PAGE_SIZE } from '../paging';
import { listPriceHistory } from './listPriceHistory';
import { updateProduct } from './updateProduct';

test('lists each price with the previous one of its field, newest first', async () => {
  const { context, productId } = await createProductFixture();
  await updateProduct(context, { productId, costPrice: 90 });
  await updateProduct(context, { productId, name: 'Whole milk' });
  context.clock.advanceTime(60_000);
  await updateProduct(context, { productId, salePrice: 135 });

  expect((await listPriceHistory(context, { productId })).rows).toMatchObject([
    { field: 'salePrice', price: 135, previousPrice: 120, changedAt: context.clock.getTime() },
    { field: 'costPrice', price: 90, previousPrice: 80 },
    { field: 'salePrice', price: 120, previousPrice: null },
    { field: 'costPrice', price: 80, previousPrice: null },
  ]);
});

test('continues on the next page', async () => {
  const { context, productId } = await createProductFixture({ salePrice: 120, costPrice: 0 });
  for (const index of range(PAGE_SIZE)) await updateProduct(context, { productId, salePrice: 200 + index });

  const { nextCursor } = await listPriceHistory(context, { productId });

  expect((await listPriceHistory(context, { productId, cursor: nextCursor })).rows).toMatchObject([
    { price: 120 },
  ]);
});
