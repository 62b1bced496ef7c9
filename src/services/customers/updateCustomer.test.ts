import { createTestContext } from '@test/support/createTestContext';

import { createCustomer } from './createCustomer';
import { getCustomer } from './getCustomer';
import { updateCustomer } from './updateCustomer';

const CUSTOMER_FIELDS = { name: 'Customer A', phone: '555 0100', note: 'Flat 4', creditLimit: 5000 };

test('keeps the fields that the patch omits', async () => {
  const context = await createTestContext();
  const { id: customerId } = await createCustomer(context, CUSTOMER_FIELDS);

  await updateCustomer(context, { customerId, name: 'Customer B' });

  expect(await getCustomer(context, { customerId })).toMatchObject({
    ...CUSTOMER_FIELDS,
    name: 'Customer B',
  });
});

test('removes the credit limit when it is null', async () => {
  const context = await createTestContext();
  const { id: customerId } = await createCustomer(context, CUSTOMER_FIELDS);

  await updateCustomer(context, { customerId, creditLimit: null });

  expect(await getCustomer(context, { customerId })).toMatchObject({ creditLimit: null });
});
