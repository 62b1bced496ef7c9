import { createTestParty } from '@test/support/createTestParty';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { sellAmount } from '@test/support/sellProduct';

import { getCustomer } from './getCustomer';
import { recordCustomerPayment } from './recordCustomerPayment';
import { listPartyHistory } from '../parties/listPartyHistory';
import { getDrawer } from '../shifts/currentShift';
import { openShift } from '../shifts/openShift';
import { recordCashMovement } from '../shifts/recordCashMovement';

test.each([
  ['cash', 'cash'],
  ['card', 'card'],
  ['transfer', 'externalFunds'],
])('posts a payment by %s from receivables to %s', async (method, account) => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);
  await openShift(context, { openingFloat: 0 });

  await recordCustomerPayment(context, { customerId, amount: 500, method });

  expect(await getAccountBalances(context)).toEqual({
    [account]: 500,
    receivables: 1500,
    openingEquity: -2000,
  });
});

test('includes a debt paid in cash in the expected cash', async () => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);
  await openShift(context, { openingFloat: 10000 });
  await sellAmount(context, 2000);
  await recordCashMovement(context, { type: 'cashOut', reason: 'expense', amount: 500 });

  await recordCustomerPayment(context, { customerId, amount: 1000, method: 'cash' });

  expect(await getDrawer(context)).toMatchObject({ balance: 12500 });
});

test('assigns a card payment to the open shift', async () => {
  const { context, partyId: customerId, partyKey } = await createTestParty('customer', 2000);
  const shift = await openShift(context, { openingFloat: 0 });

  await recordCustomerPayment(context, { customerId, amount: 500, method: 'card' });

  expect((await listPartyHistory(context, partyKey)).rows[0]).toMatchObject({ shiftId: shift.id });
});

test.each([
  ['paymentExceedsBalance', { amount: 2001, method: 'card' }],
  ['shiftNotOpen', { amount: 500, method: 'cash' }],
  ['numberNotPositive', { amount: 0, method: 'card' }],
  ['inputInvalid', { amount: 500, method: 'credit' }],
])('rejects with %s the payment %j of a debt of 2000 between shifts', async (code, payment) => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);

  await expect(recordCustomerPayment(context, { customerId, ...payment })).rejects.toMatchObject({ code });
});

test('records one of two concurrent payments of the whole debt', async () => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);
  const payment = { customerId, amount: 2000, method: 'card' };

  await Promise.allSettled([
    recordCustomerPayment(context, payment),
    recordCustomerPayment(context, payment),
  ]);

  expect(await getCustomer(context, { customerId })).toMatchObject({ balance: 0 });
});
