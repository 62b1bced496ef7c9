import { screen } from '@testing-library/react-native';

import { createCustomer } from '@/services/customers/createCustomer';
import { archiveParty } from '@/services/parties/archiveParty';
import { getPartyKey } from '@/services/parties/getParty';
import { fillNumberField, openTab, pressButton, renderApp, typeText } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';

async function openCustomers(customers) {
  const phone = await createTestPhone();
  for (const { isArchived, ...fields } of customers) {
    const customer = await createCustomer(phone.context, fields);
    if (isArchived) await archiveParty(phone.context, getPartyKey(customer));
  }
  await renderApp(phone);
  await openTab('Customers');
}

test('adds a customer with an opening debt', async () => {
  await openCustomers([]);

  await pressButton('Add customer');
  await typeText('Name', 'Maria');
  await fillNumberField('Opening debt', '60');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Maria, Owes you, €60.00' })).toBeOnTheScreen();
});

test('warns of a name that is already in use', async () => {
  await openCustomers([{ name: 'María' }]);

  await pressButton('Add customer');
  await typeText('Name', 'maria');

  expect(await screen.findByText('This name is already in your list.')).toBeOnTheScreen();
});

test('shows the total owed', async () => {
  await openCustomers([
    { name: 'Maria', openingBalance: 1000 },
    { name: 'Sam', openingBalance: 250 },
  ]);

  expect(await screen.findByLabelText('Owed to you: €12.50, From 2 customers')).toBeOnTheScreen();
});

test('moves a customer without a balance to the archive', async () => {
  await openCustomers([{ name: 'Maria' }]);

  await pressButton('Maria');
  await pressButton('More');
  await pressButton('Archive');
  await screen.findByRole('button', { name: 'Bring back' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Archived 1' })).toBeOnTheScreen();
});

test('reactivates an archived customer', async () => {
  await openCustomers([{ name: 'Maria', isArchived: true }]);

  await pressButton('Archived 1');
  await pressButton('Maria');
  await pressButton('Bring back');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'A–Z', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Maria/ })).toBeOnTheScreen();
});
