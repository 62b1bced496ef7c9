import { createTestContext } from '@test/support/createTestContext';
import { importFile } from '@test/support/importFile';

import { createCategory, listCategories } from '../../catalog/categories';
import { createProduct } from '../../catalog/createProduct';
import { getProductDetail } from '../../catalog/getProductDetail';

const UNIT_BARCODE = '036000291452';
const PACK_BARCODE = '8410000000023';

async function createShopWithMilk() {
  const context = await createTestContext();
  const { id } = await createProduct(context, {
    name: 'Milk',
    sku: 'M-1',
    barcodes: [{ code: UNIT_BARCODE }, { code: PACK_BARCODE, packSize: 6 }],
    costPrice: 80,
    salePrice: 119,
    quantity: 12000,
    batches: [{ expiryDate: '2030-03-01', quantity: 12000 }],
  });
  return { context, getMilkDetail: () => getProductDetail(context, { productId: id }) };
}

test.each([
  ['another form of its barcode', `barcode,price\n0${UNIT_BARCODE},1.29`],
  ['SKU', 'sku,price\nM-1,1.29'],
  ['name', 'name,price\nMilk,1.29'],
])('updates a product matched by %s', async (_key, text) => {
  const { context, getMilkDetail } = await createShopWithMilk();

  await importFile(context, text);

  expect(await getMilkDetail()).toMatchObject({ salePrice: 129 });
});

test.each([
  ['barcode', `name,sku,barcode,price\nBread,B-1,${UNIT_BARCODE},1.29`],
  ['SKU', 'name,sku,price\nBread,M-1,1.29'],
])('a matching %s takes precedence over later keys', async (_key, text) => {
  const { context, getMilkDetail } = await createShopWithMilk();
  await createProduct(context, { name: 'Bread', sku: 'B-1', salePrice: 100 });

  await importFile(context, text);

  expect(await getMilkDetail()).toMatchObject({ salePrice: 129 });
});

test('a blank cell keeps the current value', async () => {
  const { context, getMilkDetail } = await createShopWithMilk();
  const storedMilk = await getMilkDetail();

  await importFile(context, 'name,sku,barcode,cost,price,quantity,expiry\nMilk,,,,,,', {
    updatesQuantities: true,
  });

  expect(await getMilkDetail()).toEqual(storedMilk);
});

test.each([
  [false, { quantity: 12000, batches: [{ expiryDate: '2030-03-01', quantity: 12000 }] }],
  [true, { quantity: 5000, batches: [{ expiryDate: '2031-01-01', quantity: 5000 }] }],
])(
  'changes the stock of an existing product only if updatesQuantities (%s)',
  async (updatesQuantities, expectedStock) => {
    const { context, getMilkDetail } = await createShopWithMilk();

    await importFile(context, 'name,quantity,expiry\nMilk,5,2031-01-01', { updatesQuantities });

    expect(await getMilkDetail()).toMatchObject(expectedStock);
  },
);

test('a Track stock cell does not clear stock without updatesQuantities', async () => {
  const { context, getMilkDetail } = await createShopWithMilk();

  await importFile(context, 'name,track stock\nMilk,N');

  expect(await getMilkDetail()).toMatchObject({ quantity: 12000 });
});

test('adds a new barcode to the stored ones', async () => {
  const { context, getMilkDetail } = await createShopWithMilk();

  await importFile(context, 'sku,barcode\nM-1,8690000000012');

  expect((await getMilkDetail()).barcodes.map(({ code }) => code)).toEqual([
    UNIT_BARCODE,
    '8690000000012',
    PACK_BARCODE,
  ]);
});

test('skips a row that would give a single item the price of its pack', async () => {
  const { context } = await createShopWithMilk();

  const { skippedRows } = await importFile(context, `name,barcode,price\nMilk x6,${PACK_BARCODE},6.50`);

  expect(skippedRows).toMatchObject([{ reason: 'barcodeInUse' }]);
});

test('reports a barcode that repeats in another form', async () => {
  const text = `name,barcode,price\nA,${UNIT_BARCODE},1\nB,0${UNIT_BARCODE},2`;

  const { skippedRows } = await importFile(await createTestContext(), text);

  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'duplicateBarcode' }]);
});

test('skips a row whose name belongs to several products', async () => {
  const { context } = await createShopWithMilk();
  await createProduct(context, { name: 'Milk', salePrice: 200 });

  const { skippedRows } = await importFile(context, 'name,price\nMilk,1.29');

  expect(skippedRows).toMatchObject([{ reason: 'ambiguousMatch' }]);
});

test('does not match by a name that several rows share', async () => {
  const { context } = await createShopWithMilk();

  const result = await importFile(context, 'name,barcode,price\nMilk,11,1\nMilk,22,2');

  expect(result).toMatchObject({ createdCount: 2, updatedCount: 0 });
});

test('creates only the categories that differ by more than case and accents', async () => {
  const context = await createTestContext();
  await createCategory(context, { name: 'İçecek' });

  await importFile(context, 'name,category,price\nA,ICECEK,1\nB,Süt,1\nC,sut,1');

  expect(await listCategories(context)).toMatchObject([{ name: 'İçecek' }, { name: 'Süt' }]);
});
