import { createTestContext } from '@test/support/createTestContext';

import { findSubmittedCode } from './findSubmittedCode';
import { createProduct } from '../catalog/createProduct';

test.each([
  ['a known barcode', '8410000000023', '8410000000023'],
  ['an unknown barcode', '8690000000012', '8690000000012'],
  ['a part of a barcode', '000023', null],
  ['a SKU', 'MLK-001', null],
  ['a name', 'Yoghurt', null],
])('maps %s, %s, to %s', async (_description, query, expectedCode) => {
  const context = await createTestContext();
  await createProduct(context, {
    name: 'Milk',
    sku: 'MLK-001',
    barcodes: [{ code: '8410000000023' }],
    salePrice: 119,
  });

  expect(await findSubmittedCode(context, { query })).toBe(expectedCode);
});
