import { omit } from 'es-toolkit/object';
import fc from 'fast-check';

import { LANGUAGES } from '@/domain/language';
import { createTestContext } from '@test/support/createTestContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { encodeCsvBytes } from '@test/support/encodeCsvBytes';
import { exportFile } from '@test/support/exportFile';
import { importFile, readFileContent } from '@test/support/importFile';

import { createCategory } from '../catalog/categories';
import { createProducts } from '../catalog/createProduct';
import { listProducts } from '../catalog/listProducts';
import { createCustomer } from '../customers/createCustomer';
import { createSupplier } from '../suppliers/createSupplier';
import { listChangeLogHeads } from '../writePath/appendChangeLog';

const COMPARED_TABLES = [
  'category',
  'supplier',
  'product',
  'barcode',
  'stockLevel',
  'expiryBatch',
  'customer',
  'partyBalance',
];
const ID_COLUMNS = ['id', 'productId', 'categoryId', 'supplierId', 'partyId'];

async function createShop() {
  const context = await createTestContext();
  const category = await createCategory(context, { name: 'Şarküteri', icon: 'ham', tint: 'red' });
  const supplier = await createSupplier(context, { name: 'Supplier A' });
  await createProducts(context, [
    {
      name: 'Jamón',
      sku: '007',
      barcodes: [
        { code: '036000291452' },
        { code: '0123' },
        { code: '8410000000023', packSize: 6, packPrice: 540 },
      ],
      categoryId: category.id,
      supplierId: supplier.id,
      costPrice: 100000,
      salePrice: 125050,
      vatRateBasisPoints: 550,
      unit: 'kg',
      quantity: 12255,
      batches: [
        { expiryDate: '2030-03-01', quantity: 10000 },
        { expiryDate: '2030-06-01', quantity: 1250 },
      ],
      lowStockThreshold: 1500,
      icon: 'beef',
      isFavorite: true,
    },
    { name: 'أرز', salePrice: 165, quantity: 3000, batches: [{ expiryDate: '2030-04-03', quantity: 3000 }] },
    { name: 'Oil', salePrice: 900, costPrice: 600, unit: 'l', quantity: -2000 },
    { name: 'Other', salePrice: 0, isOpenPrice: true, tracksStock: false },
  ]);
  await createCustomer(context, {
    name: 'Customer A',
    phone: '+90 555 0101',
    note: 'Flat 4;\n"back door"',
    openingBalance: 8420,
    creditLimit: 0,
  });
  await createCustomer(context, { name: 'Customer B', phone: '05550102', openingBalance: -150 });
  return context;
}

async function copyLists(source, target, language) {
  for (const entity of ['categories', 'products', 'customers']) {
    const file = await exportFile(source, entity, createTestLocalization(language));
    await importFile(target, file, { entity, updatesQuantities: true });
  }
}

async function listRowsWithoutIds({ database }) {
  const tables = await Promise.all(
    COMPARED_TABLES.map((table) => database.selectFrom(table).selectAll().execute()),
  );
  return tables.map((rows) => rows.map((row) => JSON.stringify(omit(row, ID_COLUMNS))).sort());
}

test.each(LANGUAGES)('lists exported in %s import into an empty shop unchanged', async (language) => {
  const source = await createShop();
  const target = await createTestContext({ defaultVatRateBasisPoints: 2100 });

  await copyLists(source, target, language);

  expect(await listRowsWithoutIds(target)).toEqual(await listRowsWithoutIds(source));
  expect(await exportFile(target, 'products')).toBe(await exportFile(source, 'products'));
});

test('importing the exports of a shop into itself writes nothing', async () => {
  const context = await createShop();
  const changeLogHeads = await listChangeLogHeads(context);

  await copyLists(context, context, 'tr');

  expect(await listChangeLogHeads(context)).toEqual(changeLogHeads);
});

test.each(['=1+1', '<b>x</b>', '100%', 'true', 'a"b;c', "'=1", '-', 'Total'])(
  'the product name %s is unchanged after export and import',
  async (name) => {
    const source = await createTestContext();
    const target = await createTestContext();
    await createProducts(source, [{ name, salePrice: 100 }]);

    await importFile(target, await exportFile(source, 'products'));

    expect((await listProducts(target, {})).rows).toMatchObject([{ name }]);
  },
);

test('any trimmed text is read back as it was written', async () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'",;|\t\n \'=+-@01aş') })
    .map((text) => text.trim());
  const rowsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary));

  await fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.constantFrom('.', ','), async (rows, decimalSeparator) => {
      const table = [['Name', 'Note'], ...rows];

      expect(await readFileContent(await encodeCsvBytes([table], decimalSeparator))).toEqual({ table });
    }),
  );
});
