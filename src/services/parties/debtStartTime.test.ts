import { TEST_START_TIME } from '@test/support/createTestContext';
import { createTestParty } from '@test/support/createTestParty';
import { sellAmount } from '@test/support/sellProduct';

import { recordPartyPayment } from './recordPartyPayment';
import { reversePartyPayment } from './reversePartyPayment';
import { listCustomers } from '../customers/listCustomers';
import { voidSale } from '../sales/voidSale';
import { openShift } from '../shifts/openShift';

const SALE_TIME = Date.parse('2027-01-25T10:00:00Z');

/** An opening debt of 2000 at TEST_START_TIME, then a credit sale of 3000 at SALE_TIME. */
async function createTwoCharges() {
  const { context, partyId, partyKey } = await createTestParty('customer', 2000);
  context.clock.setTime(SALE_TIME);
  await openShift(context, { openingFloat: 0 });
  const sale = await sellAmount(context, 3000, { method: 'credit', customerId: partyId });
  context.clock.advanceTime(1000);
  return {
    context,
    saleId: sale.documentId,
    recordPayment: (amount) => recordPartyPayment(context, { ...partyKey, amount, method: 'card' }),
    getDebtStartTime: async () => (await listCustomers(context)).rows[0].debtStartedAt,
  };
}

test('stays at the oldest charge while part of it is unpaid', async () => {
  const { recordPayment, getDebtStartTime } = await createTwoCharges();

  await recordPayment(1999);

  expect(await getDebtStartTime()).toBe(TEST_START_TIME);
});

test('moves to the next charge once the oldest is paid', async () => {
  const { recordPayment, getDebtStartTime } = await createTwoCharges();

  await recordPayment(2000);

  expect(await getDebtStartTime()).toBe(SALE_TIME);
});

test('is null once everything is paid', async () => {
  const { recordPayment, getDebtStartTime } = await createTwoCharges();

  await recordPayment(5000);

  expect(await getDebtStartTime()).toBeNull();
});

test('is restored by the reversal of a payment', async () => {
  const { context, recordPayment, getDebtStartTime } = await createTwoCharges();

  await reversePartyPayment(context, await recordPayment(5000));

  expect(await getDebtStartTime()).toBe(TEST_START_TIME);
});

test('is not advanced by the void of a later sale', async () => {
  const { context, saleId, getDebtStartTime } = await createTwoCharges();

  await voidSale(context, { saleId });

  expect(await getDebtStartTime()).toBe(TEST_START_TIME);
});
