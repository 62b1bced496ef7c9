import { screen, waitFor } from '@testing-library/react-native';

import { createProduct } from '@/services/catalog/createProduct';
import { createCustomer } from '@/services/customers/createCustomer';
import { recordCustomerPayment } from '@/services/customers/recordCustomerPayment';
import { writeLocalValue } from '@/services/localValues';
import { IS_STAFF_MODE_ACTIVE } from '@/services/session/role';
import { openShift } from '@/services/shifts/openShift';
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
import { sellProduct } from '@test/support/sellProduct';

/** Opens a customer who owes €42.00, after arrangeData has run. */
async function openCustomer(arrangeData = undefined) {
  const phone = await createTestPhone();
  const customer = await createCustomer(phone.context, {
    name: 'Maria',
    phone: '+44 7700 900100',
    openingBalance: 4200,
  });
  await arrangeData?.(phone.context, customer.id);
  await renderApp(phone);
  await openTab('Customers');
  await pressButton('Maria');
  return phone;
}

test('shows the change for cash above the debt', async () => {
  await openCustomer((context) => openShift(context, { openingFloat: 0 }));

  await pressButton('Record payment');
  await typeOnKeypad('50');

  expect(await screen.findByLabelText('Change: €8.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record €42.00' })).toBeEnabled();
});

test('refuses a card payment above the debt', async () => {
  await openCustomer();

  await pressButton('Record payment');
  await selectOption('Card');
  await typeOnKeypad('50');

  expect(await screen.findByRole('alert')).toHaveTextContent('That is more than the €42.00 owed.');
  expect(screen.getByRole('button', { name: 'Record €50.00' })).toBeDisabled();
});

test('keeps the typed amount while a shift is opened for a cash payment', async () => {
  await openCustomer();
  await pressButton('Record payment');
  await typeOnKeypad('10');

  await pressButton('Open shift');
  await screen.findByRole('heading', { name: 'Opening float' });
  await pressButton('Open shift');
  await pressButton('Record €10.00');

  expect(await screen.findByLabelText('Owes you: €32.00')).toBeOnTheScreen();
});

test('opens the lines of a sale from the history', async () => {
  await openCustomer(async (context, customerId) => {
    const product = await createProduct(context, { name: 'Olive oil', salePrice: 649 });
    await openShift(context, { openingFloat: 0 });
    await sellProduct(context, product, { method: 'credit', customerId });
  });

  await pressButton('Sale, 1 item');

  expect(await screen.findByText('Olive oil')).toBeOnTheScreen();
});

test('reverses a payment from the history', async () => {
  await openCustomer((context, customerId) =>
    recordCustomerPayment(context, { customerId, amount: 1000, method: 'card' }),
  );

  await pressButton('Paid by card');
  await pressButton('Reverse payment');
  await pressButton('Reverse €10.00');

  expect(await screen.findByLabelText('Owes you: €42.00')).toBeOnTheScreen();
});

test('corrects a debt into a credit', async () => {
  await openCustomer();

  await pressButton('More');
  await pressButton('Correct balance');
  await selectOption('In credit');
  await fillNumberField('Right amount', '5');
  await typeText('Reason', 'Paid in advance');
  await pressButton('Save');

  expect(await screen.findByLabelText('In credit: €5.00')).toBeOnTheScreen();
});

test('writes off the whole debt by default', async () => {
  await openCustomer();

  await pressButton('More');
  await pressButton('Write off debt');
  await typeText('Reason', 'Moved away');
  await pressButton('Write off €42.00');

  expect(await screen.findByLabelText('Nothing owed: €0.00')).toBeOnTheScreen();
});

test('edits the credit limit', async () => {
  await openCustomer();

  await pressButton('Edit');
  await fillNumberField('Credit limit', '150');
  await pressButton('Save');

  expect(await screen.findByText('Limit €150.00')).toBeOnTheScreen();
});

test('opens the dialer with the customer’s number', async () => {
  const { dependencies } = await openCustomer();

  await pressButton('Call');

  expect(dependencies.links.openUrl).toHaveBeenCalledWith('tel:+447700900100');
});

test('shows an error when the dialer cannot be opened', async () => {
  const { dependencies } = await openCustomer();
  dependencies.links.openUrl.mockRejectedValue(new Error('Unable to open URL'));

  await pressButton('Call');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t make calls/);
});

test('shares the statement as a PDF', async () => {
  const { dependencies } = await openCustomer();

  await pressButton('Statement');

  await waitFor(() =>
    expect(dependencies.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'application/pdf'),
  );
});

test('shares a reminder with the shop’s name and the balance', async () => {
  const { dependencies } = await openCustomer();

  await pressButton('Remind');

  expect(dependencies.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Maria.*Test shop.*€42\.00/s),
  );
});

test('hides the owner’s actions from staff', async () => {
  await openCustomer((context) => writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true));

  await screen.findByRole('button', { name: 'Remind' });

  expect(screen.queryByRole('button', { name: /^(More|Statement)$/ })).toBeNull();
});
