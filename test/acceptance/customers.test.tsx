import { screen } from '@testing-library/react-native';

import { createCustomer } from '@/services/customers/createCustomer';
import { listCustomers } from '@/services/customers/listCustomers';
import { openTab, pressButton, selectOption, typeOnKeypad, typeText } from '@test/support/appDriver';
import { renderRegister } from '@test/support/renderRegister';

async function startCreditSale(amountText) {
  await pressButton('Amount');
  await typeOnKeypad(amountText);
  await pressButton('Add');
  await pressButton('Charge');
  await selectOption('On credit');
}

async function completeSale() {
  await pressButton('Complete sale');
  await screen.findByRole('button', { name: 'Receipt' });
}

test('acceptance check 7: a credit sale of 30.00 and a payment of 10.00 leave 20.00 and two history rows', async () => {
  await renderRegister((phone) => createCustomer(phone.context, { name: 'Maria' }));
  await startCreditSale('30');
  await pressButton('Maria, Nothing owed');
  await completeSale();

  await openTab('Customers');
  await pressButton('Maria, Owes you, €30.00');
  await pressButton('Record payment');
  await typeOnKeypad('10');
  await pressButton('Record €10.00');
  await screen.findByText('Payment recorded');

  expect(await screen.findByLabelText('Owes you: €20.00')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Balance after/ })).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: /^Sale, 1 item, \+€30.00, Balance after €30.00/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Paid in cash, −€10.00, Balance after €20.00/ }),
  ).toBeOnTheScreen();
});

test('a customer created during payment is charged for the cart', async () => {
  const { context } = await renderRegister();
  await startCreditSale('30');

  await typeText('Name or phone', 'Maria');
  await pressButton('New customer');
  await pressButton('Save');
  await completeSale();

  expect((await listCustomers(context)).rows).toMatchObject([{ name: 'Maria', balance: 3000 }]);
});
