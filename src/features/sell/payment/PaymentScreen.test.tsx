import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomer } from '@/services/customers/createCustomer';
import { pressButton, selectOption, typeOnKeypad } from '@test/support/appDriver';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { renderRegister } from '@test/support/renderRegister';

async function openPayment(amountText, arrangeData) {
  const phone = await renderRegister(arrangeData);
  await pressButton('Amount');
  await typeOnKeypad(amountText);
  await pressButton('Add');
  await pressButton('Charge');
  return phone;
}

async function completeSale(buttonLabel = 'Complete sale') {
  await pressButton(buttonLabel);
  await screen.findByRole('button', { name: 'Receipt' });
}

test('an exact cash sale takes two taps', async () => {
  const { context } = await openPayment('5');

  await completeSale();

  expect(await getAccountBalances(context)).toEqual({ cash: 500, sales: -500 });
});

test('a double tap records one sale', async () => {
  const { context } = await openPayment('5');
  const button = await screen.findByRole('button', { name: 'Complete sale' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByRole('button', { name: 'Receipt' });
  expect(await getAccountBalances(context)).toEqual({ cash: 500, sales: -500 });
});

test('the change stays visible until the next sale starts', async () => {
  await openPayment('13.73');
  await pressButton('€20');
  await completeSale();
  expect(screen.getByText('Change €6.27')).toBeOnTheScreen();

  await pressButton('Milk');

  expect(screen.queryByText('Change €6.27')).not.toBeOnTheScreen();
});

test('a sold cart does not return after a restart', async () => {
  const { restartApp } = await openPayment('5');
  await completeSale();

  await restartApp();

  await screen.findByRole('button', { name: /^Milk/ });
  expect(screen.queryByRole('button', { name: /^Charge/ })).not.toBeOnTheScreen();
});

test('splits a payment between card and cash', async () => {
  const { context } = await openPayment('47');

  await pressButton('Split payment');
  await selectOption('Card');
  await typeOnKeypad('15');
  await pressButton('Take €15.00 and continue');
  await typeOnKeypad('50');
  await completeSale();

  expect(await getAccountBalances(context)).toEqual({ card: 1500, cash: 3200, sales: -4700 });
});

test('puts the rest of a short cash payment on credit', async () => {
  const { context } = await openPayment('30', (phone) => createCustomer(phone.context, { name: 'Maria' }));

  await typeOnKeypad('20');
  await pressButton('Put the rest on credit');
  await pressButton('Maria');
  await completeSale();

  expect(await getAccountBalances(context)).toEqual({ cash: 2000, receivables: 1000, sales: -3000 });
});

test('a sale past the credit limit is recorded after a confirmation', async () => {
  const { context } = await openPayment('30', (phone) =>
    createCustomer(phone.context, { name: 'Maria', creditLimit: 1000 }),
  );
  await selectOption('On credit');
  await pressButton('Maria');

  await pressButton('Complete sale');
  await completeSale('Sell on credit anyway');

  expect(await getAccountBalances(context)).toEqual({ receivables: 3000, sales: -3000 });
});
