import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';
import { createTestContext } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { sellProduct } from '@test/support/sellProduct';

import { createProduct, createProducts } from './createProduct';
import { updateProduct, updateProducts } from './updateProduct';

const MARCH_BATCH = { expiryDate: '2027-03-01', quantity: 4000 };

test('keeps every omitted field', async () => {
  const { context, productId, readProduct } = await createProductFixture({
    sku: 'M1',
    unit: 'l',
    icon: 'milk',
    isFavorite: true,
    lowStockThreshold: 2000,
    barcodes: [{ code: 'A1' }],
    batches: [MARCH_BATCH],
  });
  const initialProduct = await readProduct();

  await updateProduct(context, { productId, salePrice: 130 });

  expect(await readProduct()).toEqual({ ...initialProduct, salePrice: 130 });
});

test('writes nothing when no value differs', async () => {
  const fields = { name: 'Milk', costPrice: 80, quantity: 10_000, batches: [MARCH_BATCH] };
  const { context, productId } = await createProductFixture({
    ...fields,
    barcodes: [{ code: '036000291452' }],
  });
  context.executedStatements.length = 0;

  const changedIds = await updateProducts(context, [
    { ...fields, productId, barcodes: [{ code: '0036000291452' }] },
  ]);

  expect(changedIds).toEqual([]);
  expect(context.executedStatements.filter((statement) => statement.startsWith('insert'))).toEqual([]);
});

test('revalues the stock on hand for a new costPrice, but not past sales', async () => {
  const { context, product, productId } = await createProductFixture({
    costPrice: 3000,
    salePrice: 4000,
    quantity: 3000,
  });
  await sellProduct(context, product);

  await updateProduct(context, { productId, costPrice: 4200 });

  expect(await getAccountBalances(context)).toMatchObject({
    cogs: 3000,
    inventory: 8400,
    inventoryVariance: -2400,
  });
});

test('records a count for a new quantity', async () => {
  const { context, productId } = await createProductFixture();

  await updateProduct(context, { productId, quantity: 7000 });

  expect(await getAccountBalances(context)).toMatchObject({ inventory: 560, inventoryVariance: 240 });
});

test('values the whole stock at the new cost when quantity and costPrice both change', async () => {
  const { context, productId, readProduct } = await createProductFixture();

  await updateProduct(context, { productId, quantity: 12_000, costPrice: 100 });

  expect(await readProduct()).toMatchObject({ quantity: 12_000, costs: { stockValue: 1200 } });
});

test('counts the stock to zero when tracking stops', async () => {
  const { context, productId, readProduct } = await createProductFixture({ batches: [MARCH_BATCH] });

  await updateProduct(context, { productId, tracksStock: false });

  expect(await readProduct()).toMatchObject({ quantity: 0, batches: [], costs: { stockValue: 0 } });
});

test('replaces batches without changing quantity or value', async () => {
  const { context, productId, readProduct } = await createProductFixture({ batches: [MARCH_BATCH] });
  const batches = [{ expiryDate: '2027-06-01', quantity: 9000 }];

  await updateProduct(context, { productId, batches });

  expect(await readProduct()).toMatchObject({ quantity: 10_000, batches, costs: { stockValue: 800 } });
});

test('rolls back every field when batches exceed the quantity', async () => {
  const { context, productId, readProduct } = await createProductFixture();

  const result = updateProduct(context, { productId, name: 'Cream', quantity: 3000, batches: [MARCH_BATCH] });

  await expect(result).rejects.toMatchObject({ code: 'batchesExceedQuantity' });
  expect(await readProduct()).toMatchObject({ name: 'Milk', quantity: 10_000 });
});

test('adds, changes and removes barcodes to match the given list', async () => {
  const { context, productId, readProduct } = await createProductFixture({
    barcodes: [{ code: 'OLD' }, { code: 'CARTON', packSize: 12 }],
  });
  const barcodes = [
    { code: 'NEW', packSize: 1, packPrice: null },
    { code: 'CARTON', packSize: 24, packPrice: 2500 },
  ];

  await updateProduct(context, { productId, barcodes });

  expect(await readProduct()).toMatchObject({ barcodes });
});

test('rejects the barcode of another product', async () => {
  const { context, productId } = await createProductFixture();
  await createProduct(context, { name: 'Cola', salePrice: 95, barcodes: [{ code: 'A1' }] });

  const result = updateProduct(context, { productId, barcodes: [{ code: 'A1' }] });

  await expect(result).rejects.toMatchObject({ code: 'barcodeInUse', parameters: { productName: 'Cola' } });
});

test('rejects two updates of one product', async () => {
  const { context, productId } = await createProductFixture();
  const update = { productId, quantity: 7000 };

  await expect(updateProducts(context, [update, update])).rejects.toMatchObject({ code: 'inputInvalid' });
});

test('uses as many statements for 200 products as for one', async () => {
  async function countStatements(productCount) {
    const context = await createTestContext({ isPro: true });
    const productIds = await createProducts(
      context,
      range(productCount).map(() => ({ name: 'Milk', salePrice: 100, quantity: 1000 })),
    );
    const fields = { salePrice: 110, costPrice: 70, quantity: 5000, batches: [MARCH_BATCH] };
    context.executedStatements.length = 0;
    await updateProducts(
      context,
      productIds.map((productId, index) => ({ ...fields, productId, barcodes: [{ code: `A${index}` }] })),
    );
    return context.executedStatements.length;
  }

  expect(await countStatements(200)).toBe(await countStatements(1));
});
