import { screen, waitFor } from '@testing-library/react-native';

import { archiveProduct } from '@/services/catalog/archiveProduct';
import { createCategory } from '@/services/catalog/categories';
import { createProduct } from '@/services/catalog/createProduct';
import { writeLocalValue } from '@/services/localValues';
import { IS_STAFF_MODE_ACTIVE } from '@/services/session/role';
import {
  fillNumberField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
  selectOption,
  typeOnKeypad,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

const BARCODE = '4006381333931';
const MILK = { name: 'Milk', salePrice: 120, costPrice: 80, quantity: 10_000, barcodes: [{ code: BARCODE }] };

async function createPhoneWithMilk(overrides = {}) {
  const phone = await createTestPhone();
  const product = await createProduct(phone.context, { ...MILK, ...overrides });
  return { ...phone, productId: product.id };
}

async function openStock(phone) {
  await renderApp(phone);
  await openTab('Stock');
}

async function openMilk(overrides = {}) {
  await openStock(await createPhoneWithMilk(overrides));
  await pressButton('Milk');
}

describe('scanning in the list', () => {
  test('opens a new product for an unknown barcode', async () => {
    const phone = await createTestPhone();
    await openStock(phone);

    await pressButton('Scan');
    await scanCode(phone, BARCODE);

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
  });

  test('offers to reactivate an archived product', async () => {
    const phone = await createPhoneWithMilk();
    await archiveProduct(phone.context, { productId: phone.productId });
    await openStock(phone);

    await pressButton('Scan');
    await scanCode(phone, BARCODE);
    await pressButton('Reactivate product');

    expect(await screen.findByLabelText('In stock: 0')).toBeOnTheScreen();
  });
});

describe('the product form', () => {
  test('names the product that has the barcode, and keeps the input', async () => {
    await openStock(await createPhoneWithMilk());
    await pressButton('Add product');

    await typeText('Name', 'Cream');
    await typeText('Barcode', BARCODE);
    await pressControl('switch', 'Open price');
    await pressButton('Save');

    expect(await screen.findByText('Barcode already used by Milk')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cream');
  });

  test('shows the margin while a price is typed', async () => {
    await openMilk();
    await pressButton('Edit');

    await pressButton('Sale price');
    await typeOnKeypad('2');

    expect(await screen.findByText('Margin 60% · Profit €1.20')).toBeOnTheScreen();
  });

  test('adds a pack barcode', async () => {
    await openMilk();
    await pressButton('Edit');

    await pressButton('Add a barcode or pack');
    await fillNumberField('Pack size', '24');
    await fillNumberField('Pack price', '25');
    await typeText('Barcode', 'CARTON');
    await pressButton('Add');
    await pressButton('Save');

    expect(await screen.findByLabelText(/^Pack of 24 · €25.00: .CARTON/)).toBeOnTheScreen();
  });

  test('creates and selects a category', async () => {
    await openMilk();
    await pressButton('Edit');

    await pressButton('Category');
    await pressButton('New category');
    await typeText('Category name', 'Dairy');
    await pressButton('Add');
    await waitFor(() => expect(screen.queryByLabelText('Category name')).toBeNull());
    await pressButton('Save');

    expect(await screen.findByLabelText('Category: Dairy')).toBeOnTheScreen();
  });

  test('returns to the list after a deletion', async () => {
    await openMilk();
    await pressButton('Edit');

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  });
});

describe('product detail', () => {
  test.each([
    ['Received', 'Quantity received', 14],
    ['Damaged', 'Quantity damaged', 6],
    ['Count correction', 'Quantity counted', 4],
  ])(
    'shows an adjustment for the reason %s, and so does the list',
    async (reason, fieldLabel, expectedQuantity) => {
      await openMilk();

      await pressButton('Adjust stock');
      await selectOption(reason);
      await fillNumberField(fieldLabel, '4');
      await pressButton('Save');

      expect(await screen.findByLabelText(`In stock: ${expectedQuantity}`)).toBeOnTheScreen();
      await pressButton('Back');
      expect(
        await screen.findByRole('button', { name: `Milk, €1.20, ${expectedQuantity}` }),
      ).toBeOnTheScreen();
    },
  );

  test('discards an expired batch with one press', async () => {
    await openMilk({ batches: [{ expiryDate: '2027-01-10', quantity: 3000 }] });

    await pressButton('Discard batch');

    expect(await screen.findByLabelText('In stock: 7')).toBeOnTheScreen();
  });

  test('lists a price change', async () => {
    await openMilk();
    await pressButton('Edit');
    await fillNumberField('Sale price', '2');
    await pressButton('Save');

    await selectOption('Prices');

    expect(await screen.findByText('was €1.20')).toBeOnTheScreen();
  });

  test('shows the staff role no cost and no editing control', async () => {
    const phone = await createPhoneWithMilk({ batches: [{ expiryDate: '2027-01-10', quantity: 3000 }] });
    await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);
    await openStock(phone);

    await pressButton('Milk');

    expect(await screen.findByLabelText('Price: €1.20')).toBeOnTheScreen();
    expect(screen.queryByText(/cost|margin/i)).toBeNull();
    expect(screen.queryByRole('button', { name: /Edit|Adjust stock|Discard batch/ })).toBeNull();
  });
});

test('reorders categories', async () => {
  const phone = await createPhoneWithMilk();
  for (const name of ['Bakery', 'Dairy']) await createCategory(phone.context, { name });
  await openStock(phone);
  await pressButton('More');
  await pressButton('Categories');

  await pressButton('Change order');
  await pressButton('Move Dairy up');

  expect(await screen.findByRole('button', { name: 'Move Dairy up', disabled: true })).toBeOnTheScreen();
});
