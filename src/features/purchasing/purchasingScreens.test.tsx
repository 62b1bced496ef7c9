import { screen, waitFor } from '@testing-library/react-native';

import { replaceScaleLabelLayouts } from '@/services/business/scaleLabelLayouts';
import { archiveProduct } from '@/services/catalog/archiveProduct';
import { createProduct } from '@/services/catalog/createProduct';
import { createSupplier } from '@/services/suppliers/createSupplier';
import {
  fillNumberField,
  openTab,
  pressButton,
  renderApp,
  scanCode,
  selectOption,
  typeOnKeypad,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { getStockState } from '@test/support/getStockState';

const UNIT_CODE = '9520000000011';
const CASE_CODE = '9520000000028';
const UNKNOWN_CODE = '9520000000035';

async function createShop() {
  const phone = await createTestPhone();
  const { id: productId } = await createProduct(phone.context, {
    name: 'Cola',
    salePrice: 100,
    costPrice: 40,
    quantity: 10_000,
    lowStockThreshold: 12_000,
    barcodes: [{ code: UNIT_CODE }, { code: CASE_CODE, packSize: 6 }],
  });
  return { phone, productId, getCola: () => getStockState(phone.context, productId) };
}

async function openStockMenuItem(phone, label) {
  const view = await renderApp(phone);
  await screen.findByRole('button', { name: 'Open shift' });
  await openTab('Stock');
  await pressButton('More');
  await pressButton(label);
  return view;
}

describe('delivery', () => {
  test('adds scanned units and packs to stock', async () => {
    const { phone, getCola } = await createShop();
    await openStockMenuItem(phone, 'Receive delivery');

    await scanCode(phone, UNIT_CODE);
    await scanCode(phone, CASE_CODE);
    await pressButton('Continue · €2.80');
    await pressButton('Add to stock');

    await screen.findByRole('heading', { name: 'Goods received' });
    expect(await getCola()).toMatchObject({ quantity: 17_000 });
  });

  test('ignores a scan while the discard confirmation is open', async () => {
    const { phone } = await createShop();
    await openStockMenuItem(phone, 'Receive delivery');
    await scanCode(phone, UNIT_CODE);
    await pressButton('Delete');

    await scanCode(phone, CASE_CODE);

    expect(phone.dependencies.sound.playScanBeep).toHaveBeenCalledTimes(1);
  });

  test('adds the weight on a scale label', async () => {
    const { phone } = await createShop();
    await replaceScaleLabelLayouts(phone.context, [
      { prefix: '28', itemDigitCount: 5, valueKind: 'weight', valueDigitCount: 5, valueExponent: 3 },
    ]);
    await createProduct(phone.context, { name: 'Cheese', sku: '123', unit: 'kg', salePrice: 1200 });
    await openStockMenuItem(phone, 'Receive delivery');

    await scanCode(phone, '2800123003470');

    expect(await screen.findByText(/0\.347.kg.*× Cheese/)).toBeOnTheScreen();
  });

  test('restores the draft after a restart', async () => {
    const { phone } = await createShop();
    const view = await openStockMenuItem(phone, 'Receive delivery');
    await scanCode(phone, CASE_CODE);
    await screen.findByText('6 × Cola');

    await view.unmount();
    await openStockMenuItem(phone, 'Receive delivery');

    expect(await screen.findByText('6 × €0.40')).toBeOnTheScreen();
  });

  test('applies the price that it suggests for a higher cost', async () => {
    const { phone, getCola } = await createShop();
    await openStockMenuItem(phone, 'Receive delivery');
    await scanCode(phone, UNIT_CODE);
    await pressButton('Cola');
    await selectOption('Unit cost');
    await typeOnKeypad('0.5');

    await pressButton('Sell at €1.25');
    await pressButton('Done');
    await pressButton('Continue · €0.50');
    await pressButton('Add to stock');

    await screen.findByRole('heading', { name: 'Goods received' });
    expect(await getCola()).toMatchObject({ costPrice: 50, salePrice: 125 });
  });

  test('creates a product for an unknown barcode', async () => {
    const { phone } = await createShop();
    await openStockMenuItem(phone, 'Receive delivery');

    await scanCode(phone, UNKNOWN_CODE);
    await typeText('Name', 'Lemonade');
    await typeOnKeypad('2');
    await pressButton('Save');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Lemonade, 1 ×/ })).toBeOnTheScreen();
  });

  test('reactivates a scanned archived product', async () => {
    const { phone, productId, getCola } = await createShop();
    await archiveProduct(phone.context, { productId });
    await openStockMenuItem(phone, 'Receive delivery');

    await scanCode(phone, UNIT_CODE);
    await pressButton('Bring it back');

    await screen.findByRole('radio', { name: 'Quantity, 1' });
    expect(await getCola()).toMatchObject({ isArchived: 0 });
  });
});

test('returns scanned goods to a supplier', async () => {
  const { phone, getCola } = await createShop();
  await createSupplier(phone.context, { name: 'Valley Farm', openingBalance: 1000 });
  await openStockMenuItem(phone, 'Suppliers');
  await pressButton('Valley Farm');
  await pressButton(/^Return/);

  await scanCode(phone, CASE_CODE);
  await pressButton('Continue · €2.40');
  await screen.findByText('You will owe Valley Farm €7.60.');
  await pressButton('Record return');

  await screen.findByRole('heading', { name: 'Return to supplier' });
  expect(await getCola()).toMatchObject({ quantity: 4000 });
});

test('posts a scanned count after its review', async () => {
  const { phone, getCola } = await createShop();
  await openStockMenuItem(phone, 'Stock count');
  await pressButton('Start counting');

  await scanCode(phone, CASE_CODE);
  await scanCode(phone, UNIT_CODE);
  await screen.findByText('7 × Cola');
  await pressButton('Review count');
  await screen.findByLabelText('Difference at cost: −€1.20');
  await pressButton('Update stock');

  await screen.findByText('Count saved and stock updated');
  expect(await getCola()).toMatchObject({ quantity: 7000 });
});

describe('price change', () => {
  test('previews a price without saving it', async () => {
    const { phone, getCola } = await createShop();
    await openStockMenuItem(phone, 'Change prices');

    await fillNumberField('Percentage', '15');

    expect(await screen.findByText('€1.15')).toBeOnTheScreen();
    expect(await getCola()).toMatchObject({ salePrice: 100 });
  });

  test('undoes an applied change', async () => {
    const { phone, getCola } = await createShop();
    await openStockMenuItem(phone, 'Change prices');
    await fillNumberField('Percentage', '15');
    await pressButton('Change 1 price');

    await pressButton('Undo');

    await screen.findByText('1 price restored');
    expect(await getCola()).toMatchObject({ salePrice: 100 });
  });
});

test('shares an edited reorder list as text', async () => {
  const { phone } = await createShop();
  await openStockMenuItem(phone, 'Reorder list');
  await fillNumberField('Cola, No recent sales', '18');
  await screen.findByText('You changed 1 quantity.');

  await pressButton('Share order');

  await waitFor(() =>
    expect(phone.dependencies.sharing.shareText).toHaveBeenCalledWith('Order from Test shop\n\n18 × Cola'),
  );
});
