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

async function openStockTab(phone) {
  await renderApp(phone);
  await openTab('Stock');
}

async function openMilkDetail(overrides = {}) {
  await openStockTab(await createPhoneWithMilk(overrides));
  await pressButton('Milk');
}

/** The expired batch would give the owner a "Discard batch" button. */
async function openMilkDetailAsStaff() {
  const phone = await createPhoneWithMilk({ batches: [{ expiryDate: '2027-01-10', quantity: 3000 }] });
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);
  await openStockTab(phone);
  await pressButton('Milk');
  await screen.findByLabelText('In stock: 10');
}

/** Milk stays active, and Bread, which has no barcode, is archived. */
async function openDeletedProducts() {
  const phone = await createPhoneWithMilk();
  const bread = await createProduct(phone.context, { name: 'Bread', salePrice: 110 });
  await archiveProduct(phone.context, { productId: bread.id });
  await openStockTab(phone);
  await pressButton('More');
  await pressButton('Deleted products');
  await screen.findByRole('heading', { name: 'Deleted products' });
}

async function adjustStock(reason, fieldLabel, quantityText) {
  await pressButton('Adjust stock');
  await selectOption(reason);
  await fillNumberField(fieldLabel, quantityText);
  await pressButton('Save');
}

describe('scanning in the list', () => {
  test('prefills the product form with an unknown barcode', async () => {
    const phone = await createTestPhone();
    await openStockTab(phone);

    await pressButton('Scan');
    await scanCode(phone, BARCODE);

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
  });

  test('reactivates a scanned archived product', async () => {
    const phone = await createPhoneWithMilk();
    await archiveProduct(phone.context, { productId: phone.productId });
    await openStockTab(phone);

    await pressButton('Scan');
    await scanCode(phone, BARCODE);
    await pressButton('Reactivate product');

    expect(await screen.findByLabelText('In stock: 0')).toBeOnTheScreen();
  });
});

describe('the product form', () => {
  test('names the product that has the barcode, and keeps the input', async () => {
    await openStockTab(await createPhoneWithMilk());
    await pressButton('Add product');

    await typeText('Name', 'Cream');
    await typeText('Barcode', BARCODE);
    await pressControl('switch', 'Open price');
    await pressButton('Save');

    expect(await screen.findByText('Barcode already used by Milk')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cream');
  });

  test('shows the margin while a price is typed', async () => {
    await openMilkDetail();
    await pressButton('Edit');

    await pressButton('Sale price');
    await typeOnKeypad('2');

    expect(await screen.findByText('Margin 60% · Profit €1.20')).toBeOnTheScreen();
  });

  test('adds a pack barcode', async () => {
    await openMilkDetail();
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
    await openMilkDetail();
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
    await openMilkDetail();
    await pressButton('Edit');

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  });
});

describe('product detail', () => {
  describe.each([
    ['Received', 'Quantity received', 14],
    ['Damaged', 'Quantity damaged', 6],
    ['Count correction', 'Quantity counted', 4],
  ])('after an adjustment for the reason %s', (reason, fieldLabel, expectedQuantity) => {
    test('shows the new quantity', async () => {
      await openMilkDetail();

      await adjustStock(reason, fieldLabel, '4');

      expect(await screen.findByLabelText(`In stock: ${expectedQuantity}`)).toBeOnTheScreen();
    });

    test('returns to a list that shows the new quantity', async () => {
      await openMilkDetail();
      await adjustStock(reason, fieldLabel, '4');
      await screen.findByLabelText(`In stock: ${expectedQuantity}`);

      await pressButton('Back');

      expect(
        await screen.findByRole('button', { name: `Milk, €1.20, ${expectedQuantity}` }),
      ).toBeOnTheScreen();
    });
  });

  test('discards an expired batch with one press', async () => {
    await openMilkDetail({ batches: [{ expiryDate: '2027-01-10', quantity: 3000 }] });

    await pressButton('Discard batch');

    expect(await screen.findByLabelText('In stock: 7')).toBeOnTheScreen();
  });

  test('lists a price change', async () => {
    await openMilkDetail();
    await pressButton('Edit');
    await fillNumberField('Sale price', '2');
    await pressButton('Save');

    await selectOption('Prices');

    expect(await screen.findByText('was €1.20')).toBeOnTheScreen();
  });
});

describe('product detail for the staff role', () => {
  test('shows the sale price', async () => {
    await openMilkDetailAsStaff();

    expect(screen.getByLabelText('Price: €1.20')).toBeOnTheScreen();
  });

  test('shows no cost or margin', async () => {
    await openMilkDetailAsStaff();

    expect(screen.queryByText(/cost|margin/i)).toBeNull();
  });

  test('shows no editing control', async () => {
    await openMilkDetailAsStaff();

    expect(screen.queryByRole('button', { name: /Edit|Adjust stock|Discard batch/ })).toBeNull();
  });
});

describe('the deleted products screen', () => {
  test('lists an archived product that has no barcode', async () => {
    await openDeletedProducts();

    expect(await screen.findByRole('button', { name: 'Bread' })).toBeOnTheScreen();
  });

  test('returns a reactivated product to the stock list', async () => {
    await openDeletedProducts();

    await pressButton('Bread');
    await pressButton('Reactivate product');
    await screen.findByRole('button', { name: 'Adjust stock' });
    await pressButton('Back');
    await screen.findByText('No deleted products');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Bread, €1\.10/ })).toBeOnTheScreen();
  });
});

test('reorders categories', async () => {
  const phone = await createPhoneWithMilk();
  for (const name of ['Bakery', 'Dairy']) await createCategory(phone.context, { name });
  await openStockTab(phone);
  await pressButton('More');
  await pressButton('Categories');

  await pressButton('Change order');
  await pressButton('Move Dairy up');

  expect(await screen.findByRole('button', { name: 'Move Dairy up', disabled: true })).toBeOnTheScreen();
});
