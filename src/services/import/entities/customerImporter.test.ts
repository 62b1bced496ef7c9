import { createTestContext } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { importFile } from '@test/support/importFile';

import { createCustomer } from '../../customers/createCustomer';
import { getCustomer } from '../../customers/getCustomer';
import { listCustomers } from '../../customers/listCustomers';
import { recordCustomerPayment } from '../../customers/recordCustomerPayment';

function importCustomers(context, text) {
  return importFile(context, text, { entity: 'customers' });
}

test('posts an opening debt against opening equity', async () => {
  const context = await createTestContext();

  await importCustomers(context, 'Müşteri;Eski borç\nMüşteri A;1.250,50 TL');

  expect(await getAccountBalances(context)).toEqual({ receivables: 125050, openingEquity: -125050 });
});

test('joins the first and last name', async () => {
  const context = await createTestContext();

  await importCustomers(context, 'Last Name,First Name,Phone Number\nA,Customer,0555 0101');

  expect((await listCustomers(context, {})).rows).toMatchObject([{ name: 'Customer A', phone: '0555 0101' }]);
});

test('matches a phone number that lost its spaces and leading zero', async () => {
  const context = await createTestContext();
  const { id } = await createCustomer(context, { name: 'Customer A', phone: '0555 0101' });

  await importCustomers(context, 'phone,credit limit\n5550101,150');

  expect(await getCustomer(context, { customerId: id })).toMatchObject({
    creditLimit: 15000,
    phone: '0555 0101',
  });
});

test('records the opening debt of an existing customer without transactions', async () => {
  const context = await createTestContext();
  const { id } = await createCustomer(context, { name: 'Customer A' });

  await importCustomers(context, 'name,debt\nCustomer A,20');

  expect(await getCustomer(context, { customerId: id })).toMatchObject({ balance: 2000 });
});

test('does not restore a debt that was paid', async () => {
  const context = await createTestContext();
  const { id } = await createCustomer(context, { name: 'Customer A', openingBalance: 2000 });
  await recordCustomerPayment(context, { customerId: id, amount: 2000, method: 'card' });

  await importCustomers(context, 'name,debt\nCustomer A,20');

  expect(await getCustomer(context, { customerId: id })).toMatchObject({ balance: 0 });
});

test('creates a second customer for the same name with another phone number', async () => {
  const context = await createTestContext();
  await createCustomer(context, { name: 'Customer A', phone: '0555 0101', openingBalance: 5000 });

  await importCustomers(context, 'name,phone,debt\nCustomer A,0555 0202,200');

  expect((await listCustomers(context, {})).rows).toMatchObject([
    { phone: '0555 0101', balance: 5000 },
    { phone: '0555 0202', balance: 20000 },
  ]);
});
