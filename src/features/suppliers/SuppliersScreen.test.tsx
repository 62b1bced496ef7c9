import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { recordDelivery } from '@/services/deliveries/recordDelivery';
import { createSupplier } from '@/services/suppliers/createSupplier';
import {
  fillNumberField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  typeOnKeypad,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

async function openSuppliers(phone) {
  await renderApp(phone);
  await openTab('Stock');
  await pressButton('More');
  await pressButton('Suppliers');
}

/** Opens a supplier who delivered €80.00 of milk on account. */
async function openSupplier() {
  const phone = await createTestPhone();
  const supplier = await createSupplier(phone.context, { name: 'Valley Dairy' });
  const product = await createProduct(phone.context, { name: 'Milk', salePrice: 119 });
  await recordDelivery(phone.context, {
    supplierId: supplier.id,
    method: 'credit',
    lines: [{ productId: product.id, quantity: 100_000, unitCost: 80 }],
  });
  await openSuppliers(phone);
  await pressButton('Valley Dairy');
}

test('adds a supplier with an opening balance', async () => {
  await openSuppliers(await createTestPhone());

  await pressButton('Add supplier');
  await typeText('Name', 'Valley Dairy');
  await fillNumberField('Opening balance', '480');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Valley Dairy, You owe, €480.00' })).toBeOnTheScreen();
});

test('pays a supplier from the bank', async () => {
  await openSupplier();

  await pressButton('Record payment');
  await selectOption('Bank');
  await typeOnKeypad('30');
  await pressButton('Record €30.00');

  expect(await screen.findByLabelText('You owe: €50.00')).toBeOnTheScreen();
});

test('opens the lines of a delivery from the history', async () => {
  await openSupplier();

  await pressButton('Goods received');

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('starts a return of goods', async () => {
  await openSupplier();

  await pressButton('Return goods');

  expect(await screen.findByRole('heading', { name: 'Return goods' })).toBeOnTheScreen();
});

test('creates a supplier from the supplier field of a form', async () => {
  await renderApp(await createTestPhone());
  await openTab('Stock');
  await pressButton('Manual');

  await pressButton('Supplier');
  await typeText('Name or phone', 'Valley Dairy');
  await pressButton('New supplier');
  await screen.findByRole('heading', { name: 'New supplier' });
  const [sheetSaveButton] = screen.getAllByRole('button', { name: 'Save' });
  await fireEvent.press(sheetSaveButton);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Supplier' })).toHaveAccessibilityValue({
      text: 'Valley Dairy',
    }),
  );
});
