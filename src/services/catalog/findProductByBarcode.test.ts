import { createProductFixture } from '@test/support/createProductFixture';

import { archiveProduct } from './archiveProduct';
import { createProduct } from './createProduct';
import { findProductByBarcode } from './findProductByBarcode';

test.each(['036000291452', '0036000291452', '00036000291452'])(
  'finds a UPC-A product by %s',
  async (code) => {
    const { context, productId } = await createProductFixture({ barcodes: [{ code: '036000291452' }] });

    expect(await findProductByBarcode(context, { code })).toMatchObject({ product: { id: productId } });
  },
);

test('returns the pack size and price of the matching barcode', async () => {
  const { context } = await createProductFixture({
    barcodes: [{ code: 'UNIT' }, { code: 'CARTON', packSize: 24, packPrice: 2500 }],
  });

  expect(await findProductByBarcode(context, { code: 'CARTON' })).toMatchObject({
    packSize: 24,
    packPrice: 2500,
  });
});

test('returns null for a part of a barcode', async () => {
  const { context } = await createProductFixture({ barcodes: [{ code: '8690504012345' }] });

  expect(await findProductByBarcode(context, { code: '869050401' })).toBeNull();
});

test('prefers an active product to an archived one with the same barcode', async () => {
  const { context, productId } = await createProductFixture({ barcodes: [{ code: 'A1' }] });
  await archiveProduct(context, { productId });
  await createProduct(context, { name: 'Cola', salePrice: 95, barcodes: [{ code: 'A1' }] });

  expect(await findProductByBarcode(context, { code: 'A1' })).toMatchObject({ product: { name: 'Cola' } });
});
