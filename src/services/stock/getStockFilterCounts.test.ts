import { sql } from 'kysely';

import { createProductFixture } from '@test/support/createProductFixture';
import { sellProduct } from '@test/support/sellProduct';

import { getStockFilterCounts } from './getStockFilterCounts';
import { recordStockLoss } from './recordStockLoss';
import { archiveProduct } from '../catalog/archiveProduct';
import { createCategory } from '../catalog/categories';
import { createProduct } from '../catalog/createProduct';

const NO_ALERTS = { all: 1, low: 0, out: 0, expiring: 0, expired: 0 };

const createBatches = (...expiryDates) => expiryDates.map((expiryDate) => ({ expiryDate, quantity: 1000 }));

test.each([
  ['at its threshold', { quantity: 5000, lowStockThreshold: 5000 }, { low: 1 }],
  ['above its threshold', { quantity: 5001, lowStockThreshold: 5000 }, {}],
  ['that never had stock', { quantity: 0, lowStockThreshold: 5000 }, { out: 1 }],
  ['with negative stock', { quantity: -1000 }, { out: 1 }],
  ['that is untracked', { tracksStock: false }, {}],
  ['that expired yesterday', { batches: createBatches('2027-01-14') }, { expired: 1 }],
  ['that expires today', { batches: createBatches('2027-01-15') }, { expiring: 1 }],
  ['that expires in 7 days', { batches: createBatches('2027-01-22') }, { expiring: 1 }],
  ['that expires in 8 days', { batches: createBatches('2027-01-23') }, {}],
  [
    'with several batches',
    { batches: createBatches('2027-01-01', '2027-01-16', '2027-01-17') },
    { expired: 1, expiring: 1 },
  ],
])('counts a product %s', async (_description, fields, expectedCounts) => {
  const { context } = await createProductFixture(fields);

  expect(await getStockFilterCounts(context, {})).toEqual({ ...NO_ALERTS, ...expectedCounts });
});

test('counts 1 kg less 0.7 kg and 0.3 kg as out, not low', async () => {
  const { context, product } = await createProductFixture({
    unit: 'kg',
    quantity: 1000,
    lowStockThreshold: 500,
  });

  await sellProduct(context, product, { quantity: 700 });
  await sellProduct(context, product, { quantity: 300 });

  expect(await getStockFilterCounts(context, {})).toMatchObject({ out: 1, low: 0 });
});

test('does not count an expired batch that damage and sales have consumed', async () => {
  const { context, product, productId } = await createProductFixture({
    batches: [{ expiryDate: '2027-01-01', quantity: 10_000 }],
  });

  await recordStockLoss(context, { productId, quantity: 4000 });
  await sellProduct(context, product, { quantity: 6000 });

  expect(await getStockFilterCounts(context, {})).toMatchObject({ expired: 0 });
});

test('does not count an archived product', async () => {
  const { context, productId } = await createProductFixture();

  await archiveProduct(context, { productId });

  expect(await getStockFilterCounts(context, {})).toEqual({ ...NO_ALERTS, all: 0 });
});

test('counts only the products of categoryId', async () => {
  const { context } = await createProductFixture();
  const { id: categoryId } = await createCategory(context, { name: 'Drinks' });
  await createProduct(context, { name: 'Cola', salePrice: 95, categoryId });

  expect(await getStockFilterCounts(context, { categoryId })).toEqual({ ...NO_ALERTS, out: 1 });
});

test('reads product only through its primary key', async () => {
  const { context } = await createProductFixture();
  await getStockFilterCounts(context, {});
  const statement = context.executedStatements.at(-1).replaceAll('?', "''");

  const { rows } = await sql.raw(`explain query plan ${statement}`).execute(context.database);

  const accessPaths = rows.flatMap((row) => /product USING (\w+ \w+)/.exec(row.detail)?.[1] ?? []);
  expect(new Set(accessPaths)).toEqual(new Set(['PRIMARY KEY']));
});
