import { fireEvent, screen } from '@testing-library/react-native';

import { archiveProduct } from '@/services/catalog/archiveProduct';
import { createProduct } from '@/services/catalog/createProduct';
import { writeLocalValue } from '@/services/localValues';
import { IS_STAFF_MODE_ACTIVE } from '@/services/session/role';
import { pressButton, scanCode, selectOption, typeOnKeypad, typeText } from '@test/support/appDriver';
import { expectCartTotal, MILK_BARCODE, renderAndScan, renderRegister } from '@test/support/renderRegister';

const OTHER_BARCODE = '8690000000012';

describe('scanning', () => {
  test('adds one unit with one beep for several frames of a code', async () => {
    const { dependencies } = await renderAndScan(MILK_BARCODE);

    await expectCartTotal('€1.19');
    expect(dependencies.sound.playScanBeep).toHaveBeenCalledTimes(1);
  });

  test('creates an unknown product and puts it in the cart', async () => {
    await renderAndScan(OTHER_BARCODE);

    await pressButton('Create product');
    await typeText('Name', 'Tea');
    await typeOnKeypad('4.2');
    await pressButton('Save');

    await expectCartTotal('€4.20');
  });

  test('offers staff an amount-only line for an unknown code', async () => {
    await renderAndScan(OTHER_BARCODE, ({ context }) => writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true));

    await pressButton('Sell by amount');
    await typeOnKeypad('3');
    await pressButton('Add');

    await expectCartTotal('€3.00');
  });

  test('reactivates a deleted product', async () => {
    await renderAndScan(OTHER_BARCODE, async ({ context }) => {
      const product = await createProduct(context, {
        name: 'Tea',
        salePrice: 420,
        barcodes: [{ code: OTHER_BARCODE }],
      });
      await archiveProduct(context, { productId: product.id });
    });

    await pressButton('Bring it back');

    await expectCartTotal('€4.20');
  });

  test('adds twenty units for twenty keyboard scans that are each submitted twice', async () => {
    await renderRegister();
    const input = await screen.findByLabelText('Handheld scanner input');

    for (let submitIndex = 2; submitIndex < 42; submitIndex += 1) {
      await fireEvent(input, 'submitEditing', {
        nativeEvent: { text: MILK_BARCODE.repeat(Math.floor(submitIndex / 2)) },
      });
    }

    expect(await screen.findByLabelText('Quantity of Milk: 20')).toBeOnTheScreen();
  });

  test('offers the system settings when the camera is denied', async () => {
    const { dependencies } = await renderRegister((phone) =>
      phone.dependencies.barcodeScanner.setPermission('blocked'),
    );

    await pressButton('Scan barcode');
    await pressButton('Open settings');

    expect(dependencies.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('cart', () => {
  test('adds a search result', async () => {
    await renderRegister(({ context }) => createProduct(context, { name: 'ÇAY', salePrice: 420 }));

    await typeText('Search name or barcode', 'cay');
    await pressButton(/^ÇAY, 0 in stock/);

    await expectCartTotal('€4.20');
  });

  test('warns of missing stock without blocking', async () => {
    await renderAndScan(OTHER_BARCODE, ({ context }) =>
      createProduct(context, { name: 'Tea', salePrice: 420, barcodes: [{ code: OTHER_BARCODE }] }),
    );

    expect(await screen.findByText('No stock')).toBeOnTheScreen();
    await expectCartTotal('€4.20');
  });

  test('sells weighed goods for an exact amount of money', async () => {
    await renderRegister(({ context }) =>
      createProduct(context, { name: 'Ham', unit: 'kg', salePrice: 18900 }),
    );

    await pressButton('Ham');
    await selectOption('Amount');
    await typeOnKeypad('20');
    await pressButton(/^Add · 0.106/);

    await expectCartTotal('€20.00');
  });

  test('changes the price of a line', async () => {
    await renderAndScan(MILK_BARCODE);

    await pressButton('Edit Milk');
    await pressButton('Price');
    await typeOnKeypad('1');
    await pressButton('Save');

    await expectCartTotal('€1.00');
  });

  test('applies a percent discount to the cart', async () => {
    await renderAndScan(MILK_BARCODE);

    await pressButton('Discount');
    await typeOnKeypad('10');
    await pressButton('Apply discount');

    await expectCartTotal('€1.07');
  });

  test('applies an amount discount to a line', async () => {
    await renderAndScan(MILK_BARCODE);

    await pressButton('Edit Milk');
    await screen.findByRole('heading', { name: 'Milk' });
    await pressButton('Discount');
    await selectOption('Amount');
    await typeOnKeypad('0.19');
    await pressButton('Apply discount');

    await expectCartTotal('€1.00');
  });

  test('undoes the removal of a line', async () => {
    await renderAndScan(MILK_BARCODE);
    await pressButton('Remove Milk');

    await pressButton('Undo');

    await expectCartTotal('€1.19');
  });

  test('survives a restart', async () => {
    const { restartApp } = await renderAndScan(MILK_BARCODE);

    await restartApp();

    await expectCartTotal('€1.19');
  });

  test('resumes a held cart after a restart', async () => {
    const { restartApp } = await renderAndScan(MILK_BARCODE);
    await pressButton('Hold');
    await restartApp();

    await pressButton('1 sale on hold');
    await pressButton(/^Milk, Today/);

    await expectCartTotal('€1.19');
  });

  test('keeps the screen awake while it has lines', async () => {
    const { dependencies } = await renderAndScan(MILK_BARCODE);

    expect(dependencies.wakeLock.acquire).toHaveBeenCalledTimes(1);
  });

  test('a scan re-renders its own line and the total, but no other line', async () => {
    const phone = await renderAndScan(MILK_BARCODE, ({ context }) =>
      createProduct(context, { name: 'Tea', salePrice: 420, barcodes: [{ code: OTHER_BARCODE }] }),
    );
    await scanCode(phone, OTHER_BARCODE);
    await expectCartTotal('€5.39');
    // A host element gets a new props object each time that its component renders.
    const getProps = () =>
      ['Edit Milk', 'Edit Tea', /^Charge/, 'Show products'].map(
        (name) => screen.getByRole('button', { name }).props,
      );
    const previousProps = getProps();

    await scanCode(phone, MILK_BARCODE);

    await expectCartTotal('€6.58');
    expect(getProps().map((props, index) => props.style !== previousProps[index].style)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });
});

test.each([
  ['Edit Milk', 'Milk'],
  ['Discount', 'Discount on the sale'],
  ['Charge', 'Payment'],
])('reports a handheld scan after a press on "%s"', async (buttonLabel, expectedTitle) => {
  await renderAndScan(MILK_BARCODE);
  await pressButton(buttonLabel);
  await screen.findByRole('heading', { name: expectedTitle });

  await fireEvent(screen.getByLabelText('Handheld scanner input'), 'submitEditing', {
    nativeEvent: { text: MILK_BARCODE },
  });

  expect(await screen.findByRole('alert', { name: /That scan was not added/ })).toBeOnTheScreen();
});
