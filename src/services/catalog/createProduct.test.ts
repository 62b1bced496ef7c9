import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';
import { createTestContext } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { createProduct, createProducts } from './createProduct';

test('posts opening stock at cost against openingEquity', async () => {
  const { context } = await createProductFixture({ quantity: 5000, costPrice: 80 });

  expect(await getAccountBalances(context)).toEqual({ inventory: 400, openingEquity: -400 });
});

test('defaults to the VAT rate of the business', async () => {
  const context = await createTestContext({ defaultVatRateBasisPoints: 2100 });

  expect(await createProduct(context, { name: 'Cola', salePrice: 95 })).toMatchObject({
    vatRateBasisPoints: 2100,
  });
});

test('records no stock for an untracked product', async () => {
  const { product } = await createProductFixture({ tracksStock: false, quantity: 5000 });

  expect(product.quantity).toBe(0);
});

test('rejects the EAN-13 form of a UPC-A code that is in use', async () => {
  const { context } = await createProductFixture({ barcodes: [{ code: '036000291452' }] });

  const result = createProduct(context, {
    name: 'Cola',
    salePrice: 95,
    barcodes: [{ code: '0036000291452' }],
  });

  await expect(result).rejects.toMatchObject({ code: 'barcodeInUse', parameters: { productName: 'Milk' } });
});

test('rejects one barcode on two products of the same call', async () => {
  const context = await createTestContext();
  const inputs = ['Milk', 'Cola'].map((name) => ({ name, salePrice: 100, barcodes: [{ code: 'A1' }] }));

  await expect(createProducts(context, inputs)).rejects.toMatchObject({ code: 'barcodeInUse' });
});

test('rejects batches that exceed the quantity', async () => {
  const result = createProductFixture({
    quantity: 1000,
    batches: [{ expiryDate: '2027-03-01', quantity: 1001 }],
  });

  await expect(result).rejects.toMatchObject({ code: 'batchesExceedQuantity' });
});

test.each([
  [{ name: ' ' }, 'valueRequired', 'name'],
  [{ name: 'a'.repeat(121) }, 'textTooLong', 'name'],
  [{ salePrice: -1 }, 'numberNegative', 'salePrice'],
  [{ barcodes: [{ code: 'A1', packSize: 0 }] }, 'numberNotPositive', 'barcodes.0.packSize'],
  [{ batches: [{ expiryDate: '2027-02-30', quantity: 1000 }] }, 'dateInvalid', 'batches.0.expiryDate'],
])('rejects %j', async (overrides, code, field) => {
  await expect(createProductFixture(overrides)).rejects.toMatchObject({ code, parameters: { field } });
});

describe('101 products', () => {
  const inputs = range(101).map((index) => ({ name: `Product ${index}`, salePrice: 100 }));

  test('are rejected on the free tier', async () => {
    await expect(createProducts(await createTestContext(), inputs)).rejects.toMatchObject({
      code: 'productLimitReached',
    });
  });

  test('are created with Pro', async () => {
    expect(await createProducts(await createTestContext({ isPro: true }), inputs)).toHaveLength(101);
  });
});
