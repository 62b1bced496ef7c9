import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { listProducts } from '@/services/catalog/listProducts';
import { openTab, pressButton, pressControl, renderApp, selectOption } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/import', fileName));
}

async function openImportExport(phone) {
  await renderApp(phone);
  await openTab('Settings');
  await pressButton('Import and export');
}

async function openProductFile(phone, content) {
  const uri = path.join(phone.dataDirectory, 'list.csv');
  writeFileSync(uri, content);
  phone.dependencies.documentPicker.pickFile.mockResolvedValue({
    uri,
    name: 'list.csv',
    byteCount: content.length,
  });
  await openImportExport(phone);
  await pressButton('Import products');
  await pressButton('Choose a file');
}

async function completeImport({ context }) {
  await pressButton(/^Import \d+ rows?$/);
  await screen.findByRole('button', { name: 'Done' });
  return (await listProducts(context, {})).rows;
}

async function readSharedFile({ dependencies }) {
  await waitFor(() => expect(dependencies.sharing.shareFile).toHaveBeenCalled());
  return readFileSync(dependencies.sharing.shareFile.mock.lastCall[0], 'utf8');
}

test('acceptance check 9: a CSV of three rows, one without a price, imports two and names the reason', async () => {
  await openProductFile(await createTestPhone(), readFixture('standard-header.csv'));

  await pressButton('Import 2 rows');

  expect(await screen.findByText('2 imported, 1 skipped: price missing')).toBeOnTheScreen();
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
});

test('shares the skipped rows for repair', async () => {
  const phone = await createTestPhone();
  await openProductFile(phone, readFixture('standard-header.csv'));
  await completeImport(phone);

  await pressButton('Export skipped rows');

  expect(await readSharedFile(phone)).toContain('4,price missing,Rice 1 kg');
});

test('offers a choice of encoding for a file that is not UTF-8', async () => {
  await openProductFile(await createTestPhone(), readFixture('turkish-excel-windows-1254.csv'));
  await screen.findByText(/not UTF-8/);

  await pressButton('Text encoding');
  await selectOption('Turkish');

  expect(await screen.findByText('Çay 1 kg')).toBeOnTheScreen();
});

test('disables the import while the decimal separator is ambiguous', async () => {
  await openProductFile(await createTestPhone(), 'name;price\nTea;1.250');

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();
});

test('imports an ambiguous number with the selected decimal separator', async () => {
  const phone = await createTestPhone();
  await openProductFile(phone, 'name;price\nTea;1.250');

  await selectOption('Decimal comma');

  expect(await completeImport(phone)).toMatchObject([{ salePrice: 125000 }]);
});

test('imports a file without a header after its columns are mapped', async () => {
  const phone = await createTestPhone();
  await openProductFile(phone, '1.19,Milk');

  await pressButton('Column 1');
  await selectOption('Sale price');
  await pressButton('Column 2');
  await selectOption('Name');

  expect(await completeImport(phone)).toMatchObject([{ name: 'Milk', salePrice: 119 }]);
});

test('the quantity switch replaces the stock of an existing product', async () => {
  const phone = await createTestPhone();
  await createProduct(phone.context, { name: 'Milk', salePrice: 119, quantity: 12000 });
  await openProductFile(phone, 'name,quantity\nMilk,5');

  await pressControl('switch', 'Replace stock quantities');

  expect(await completeImport(phone)).toMatchObject([{ quantity: 5000 }]);
});

test('shares the product list as CSV', async () => {
  const phone = await createTestPhone();
  await createProduct(phone.context, { name: 'Milk', salePrice: 119 });
  await openImportExport(phone);

  await pressButton('Export: Products');

  expect(await readSharedFile(phone)).toContain('Milk,,,0.00,1.19');
});
