import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';
import { createTestContext } from '@test/support/createTestContext';

import { PAGE_SIZE } from '../paging';
import { createCategory } from './categories';
import { createProducts } from './createProduct';
import { listProducts } from './listProducts';
import { updateProduct } from './updateProduct';

async function createCatalog(products) {
  const context = await createTestContext({ isPro: true });
  await createProducts(
    context,
    products.map((product) => ({ salePrice: 100, ...product })),
  );
  return context;
}

async function listNames(context, input) {
  return (await listProducts(context, input)).rows.map((product) => product.name);
}

const SEARCH_CASES = [
  ['cay', ['ÇAY']],
  ['pinar', ['PINAR', 'Pınar']],
  ['inş', ['İnşaat']],
  ['sut', ['Süt']],
  ['jamon', ['Jamón']],
  ['ارز', ['أرز']],
  ['جبنه', ['جبنة']],
  ['oil olive', ['Olive oil']],
  ['=1+1', ['=1+1']],
  ['<b>', ['<b>x</b>']],
  ['%', ['100%']],
  ['true', ['true']],
  ['"b;', ['a"b;c']],
  ['_', []],
];

test.each(SEARCH_CASES)('finds for the query %s exactly %j', async (query, expectedNames) => {
  const context = await createCatalog(SEARCH_CASES.flatMap(([, names]) => names).map((name) => ({ name })));

  expect(await listNames(context, { query })).toEqual(expectedNames);
});

test.each([
  ['SKU', 'mk-7'],
  ['whole barcode', '8690504012345'],
  ['start of the barcode', '86905'],
  ['end of the barcode', '2345'],
  ['end of the barcode in Arabic digits', '٢٣٤٥'],
  ['GTIN-14 form of the barcode', '08690504012345'],
  ['short second barcode', 'A1'],
])('finds a product by the %s', async (_description, query) => {
  const context = await createCatalog([
    { name: 'Milk', sku: 'MK-7', barcodes: [{ code: '8690504012345' }, { code: 'A1' }] },
    { name: 'Cola', barcodes: [{ code: '5449000000996' }] },
  ]);

  expect(await listNames(context, { query })).toEqual(['Milk']);
});

test('matches fewer than four digits against names only', async () => {
  const context = await createCatalog([
    { name: 'Tea 500 g' },
    { name: 'Cola', barcodes: [{ code: '5449500000996' }] },
  ]);

  expect(await listNames(context, { query: '500' })).toEqual(['Tea 500 g']);
});

test('keeps name order for a barcode prefix that hundreds of products share', async () => {
  const products = range(600).map((index) => ({
    name: `Product ${999 - index}`,
    barcodes: [{ code: `8690000000${100 + index}` }],
  }));
  const context = await createCatalog([{ name: 'Apple' }, ...products]);

  expect((await listNames(context, { query: '8690' })).slice(0, 2)).toEqual(['Product 400', 'Product 401']);
});

test('does not match a removed barcode', async () => {
  const { context, productId } = await createProductFixture({ barcodes: [{ code: '8690504012345' }] });
  await updateProduct(context, { productId, barcodes: [] });

  expect(await listNames(context, { query: '2345' })).toEqual([]);
});

test('pages through products of equal name without a gap or a duplicate', async () => {
  const context = await createCatalog(
    range(PAGE_SIZE + 5).map((index) => ({ name: 'Milk', salePrice: index })),
  );

  const firstPage = await listProducts(context, {});
  const secondPage = await listProducts(context, { cursor: firstPage.nextCursor });

  expect([...firstPage.rows, ...secondPage.rows].map((product) => product.salePrice)).toEqual(
    range(PAGE_SIZE + 5),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('combines query, categoryId and filter', async () => {
  const context = await createTestContext();
  const { id: categoryId } = await createCategory(context, { name: 'Dairy' });
  await createProducts(context, [
    { name: 'Whole milk', salePrice: 100, categoryId },
    { name: 'Skimmed milk', salePrice: 100, categoryId, quantity: 1000 },
    { name: 'Butter', salePrice: 100, categoryId },
    { name: 'Milk chocolate', salePrice: 100 },
  ]);

  expect(await listNames(context, { query: 'milk', categoryId, filter: 'out' })).toEqual(['Whole milk']);
});

test('lists only favorites for isFavorite', async () => {
  const context = await createCatalog([{ name: 'Bread', isFavorite: true }, { name: 'Cola' }]);

  expect(await listNames(context, { isFavorite: true })).toEqual(['Bread']);
});

test('finds a barcode that has no digits', async () => {
  const context = await createTestContext();
  await createProducts(context, [{ name: 'Cola', salePrice: 95, barcodes: [{ code: 'CARTON' }] }]);

  expect((await listProducts(context, { query: 'CARTON' })).rows).toMatchObject([{ name: 'Cola' }]);
});

test('finds a UPC-A barcode by its UPC-E form', async () => {
  const context = await createCatalog([{ name: 'Gum', barcodes: [{ code: '042100005264' }] }]);

  expect(await listNames(context, { query: '04252614' })).toEqual(['Gum']);
});

test('applies filter to a product that matches by barcode', async () => {
  const context = await createCatalog([
    { name: 'Gum', quantity: 1000, barcodes: [{ code: '042100005264' }] },
  ]);

  expect(await listNames(context, { query: '5264', filter: 'out' })).toEqual([]);
});
