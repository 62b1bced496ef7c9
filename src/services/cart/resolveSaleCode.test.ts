import { createTestContext } from '@test/support/createTestContext';

import { resolveSaleCode } from './resolveSaleCode';
import { replaceScaleLabelLayouts } from '../business/scaleLabelLayouts';
import { archiveProduct } from '../catalog/archiveProduct';
import { createProduct } from '../catalog/createProduct';

async function createContextWithLayouts() {
  const context = await createTestContext();
  await replaceScaleLabelLayouts(context, [
    { prefix: '28', itemDigitCount: 5, valueKind: 'weight', valueDigitCount: 5, valueExponent: 3 },
    { prefix: '02', itemDigitCount: 5, valueKind: 'price', valueDigitCount: 5, valueExponent: 2 },
  ]);
  return context;
}

test('reads the item and weight of a weight label', async () => {
  const context = await createContextWithLayouts();
  await createProduct(context, { name: 'Cheese', sku: '123', unit: 'kg', salePrice: 38990 });

  expect(await resolveSaleCode(context, { code: '2800123003470' })).toMatchObject({
    line: { name: 'Cheese', quantity: 347 },
  });
});

test.each(['0212345002650', '212345002650'])('keeps the printed total of price label %s', async (code) => {
  const context = await createContextWithLayouts();
  await createProduct(context, { name: 'Apples', barcodes: [{ code: '12345' }], unit: 'kg', salePrice: 150 });

  expect(await resolveSaleCode(context, { code })).toMatchObject({
    line: { fixedAmount: 265, quantity: 1767 },
  });
});

test('prefers an exact barcode to a scale label layout', async () => {
  const context = await createContextWithLayouts();
  await createProduct(context, { name: 'Cheese', sku: '00123', unit: 'kg', salePrice: 38990 });
  await createProduct(context, { name: 'Gift box', barcodes: [{ code: '2800123003470' }], salePrice: 500 });

  expect(await resolveSaleCode(context, { code: '2800123003470' })).toMatchObject({
    product: { name: 'Gift box' },
  });
});

test('prices a pack without a pack price by its units', async () => {
  const context = await createTestContext();
  await createProduct(context, { name: 'Cola', barcodes: [{ code: 'CARTON', packSize: 24 }], salePrice: 95 });

  expect(await resolveSaleCode(context, { code: 'CARTON' })).toMatchObject({
    line: { packSize: 24, unitPrice: 2280 },
  });
});

test('prefers an active product to an archived one with the same item code', async () => {
  const context = await createContextWithLayouts();
  const { id } = await createProduct(context, {
    name: 'Cheese',
    barcodes: [{ code: '00123' }],
    salePrice: 900,
  });
  await archiveProduct(context, { productId: id });
  await createProduct(context, { name: 'Ham', sku: '00123', unit: 'kg', salePrice: 1500 });

  expect(await resolveSaleCode(context, { code: '2800123003470' })).toMatchObject({
    product: { name: 'Ham' },
  });
});
