import { screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { createProducts } from '@/services/catalog/createProduct';
import { listProducts } from '@/services/catalog/listProducts';
import {
  fillNumberField,
  openTab,
  pressButton,
  renderApp,
  scanCode,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

async function openProductForm(phone) {
  await renderApp(phone);
  await openTab('Stock');
  await pressButton('Add product');
}

async function saveMilk() {
  await typeText('Name', 'Milk');
  await fillNumberField('Sale price', '1.19');
  await pressButton('Save');
}

test('acceptance check 2: scanning an EAN-13 fills the barcode field at once', async () => {
  const phone = await createTestPhone();
  await openProductForm(phone);

  await pressButton('Scan barcode');
  await scanCode(phone, '4006381333931');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
});

test('acceptance check 2: a product saves without a barcode', async () => {
  await openProductForm(await createTestPhone());

  await saveMilk();

  expect(await screen.findByRole('button', { name: /^Milk, €1.19/ })).toBeOnTheScreen();
});

test('acceptance check 4: the Low filter lists a product at its threshold with a badge', async () => {
  const phone = await createTestPhone();
  await createProducts(phone.context, [
    { name: 'Milk', salePrice: 119, quantity: 5000, lowStockThreshold: 5000 },
    { name: 'Rice', salePrice: 165, quantity: 6000, lowStockThreshold: 5000 },
  ]);
  await renderApp(phone);
  await openTab('Stock');
  await screen.findByText('Rice');

  await pressButton('Low 1');

  await waitFor(() => expect(screen.queryByText('Rice')).toBeNull());
  expect(within(screen.getByRole('button', { name: /^Milk/ })).getByText('Low')).toBeOnTheScreen();
});

test('acceptance check 8: the 101st product shows the upgrade sheet and is not saved', async () => {
  const phone = await createTestPhone();
  await createProducts(
    phone.context,
    range(100).map((index) => ({ name: `Product ${index}`, salePrice: 100 })),
  );
  await openProductForm(phone);

  await saveMilk();

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect((await listProducts(phone.context, { query: 'Milk' })).rows).toEqual([]);
});
