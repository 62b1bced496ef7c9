import * as v from 'valibot';

import { updateProduct } from '@/services/catalog/updateProduct';
import { createProductFixture } from '@test/support/createProductFixture';
import { sellProduct } from '@test/support/sellProduct';

import { buildProductInput, buildProductUpdate } from './productCommandInputs';
import { NEW_PRODUCT_VALUES, productFormSchema, toFormValues } from './productFormValues';

/** Opens the form on 10 units that expire on 1 March, then sells one of them. */
async function openFormBeforeSale() {
  const fixture = await createProductFixture({ batches: [{ expiryDate: '2027-03-01', quantity: 10_000 }] });
  const { context } = fixture;
  const snapshot = { product: await fixture.readProduct(), readAt: context.clock.getTime() };
  await sellProduct(context, fixture.product);

  async function saveForm(edits) {
    const fields = v.parse(productFormSchema, { ...toFormValues(snapshot.product), ...edits });
    await updateProduct(context, buildProductUpdate(fields, snapshot));
    return fixture.readProduct();
  }
  return { ...fixture, saveForm };
}

describe('a form opened before a sale', () => {
  test('keeps the sale when another field is saved', async () => {
    const { saveForm } = await openFormBeforeSale();

    expect(await saveForm({ name: 'Whole milk' })).toMatchObject({
      name: 'Whole milk',
      quantity: 9000,
      batches: [{ quantity: 9000 }],
    });
  });

  test('subtracts the sale from an edited quantity', async () => {
    const { saveForm } = await openFormBeforeSale();

    expect(await saveForm({ quantity: 12_000 })).toMatchObject({ quantity: 11_000 });
  });

  test('moves only the unsold units to an edited expiry date', async () => {
    const { saveForm } = await openFormBeforeSale();

    const product = await saveForm({ batches: [{ expiryDate: '2027-04-01', quantity: 10_000 }] });

    expect(product.batches).toEqual([{ expiryDate: '2027-04-01', quantity: 9000 }]);
  });

  test('keeps a cost and a barcode that changed meanwhile', async () => {
    const { context, productId, saveForm } = await openFormBeforeSale();
    await updateProduct(context, { productId, costPrice: 95, barcodes: [{ code: 'A1' }] });

    expect(await saveForm({ salePrice: 150 })).toMatchObject({
      salePrice: 150,
      costs: { costPrice: 95 },
      barcodes: [{ code: 'A1' }],
    });
  });
});

describe('a new product', () => {
  const values = { ...NEW_PRODUCT_VALUES, name: 'Milk', barcode: '', vatRateBasisPoints: 0 };

  test('takes the sum of its batches for an empty quantity', () => {
    const batches = [
      { expiryDate: '2027-03-01', quantity: 4000 },
      { expiryDate: '2027-06-01', quantity: 2000 },
    ];

    expect(
      buildProductInput(v.parse(productFormSchema, { ...values, salePrice: 120, batches })),
    ).toMatchObject({ quantity: 6000 });
  });

  test.each([true, false])('is valid without a salePrice only if isOpenPrice (%s)', (isOpenPrice) => {
    expect(v.is(productFormSchema, { ...values, isOpenPrice })).toBe(isOpenPrice);
  });
});
