import { createTestParty } from '@test/support/createTestParty';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { getPartyDetail } from './getPartyDetail';
import { recordPartyPayment } from './recordPartyPayment';
import { reversePartyPayment } from './reversePartyPayment';
import { closeShift } from '../shifts/closeShift';
import { getDrawer } from '../shifts/currentShift';
import { openShift } from '../shifts/openShift';

async function createCashPaymentInClosedShift() {
  const { context, partyKey } = await createTestParty('customer', 2000);
  await openShift(context, { openingFloat: 0 });
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'cash' });
  await closeShift(context, { countedCash: 500 });
  return { context, payment };
}

test.each(['customer', 'supplier'])('restores the ledger after a %s payment', async (partyType) => {
  const { context, partyKey } = await createTestParty(partyType, 2000);
  const expectedBalances = await getAccountBalances(context);
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'transfer' });

  await reversePartyPayment(context, payment);

  expect(await getAccountBalances(context)).toEqual(expectedBalances);
});

test('takes the cash of an earlier shift’s payment from the open shift', async () => {
  const { context, payment } = await createCashPaymentInClosedShift();
  await openShift(context, { openingFloat: 10000 });

  await reversePartyPayment(context, payment);

  expect(await getDrawer(context)).toMatchObject({ balance: 9500 });
});

test('requires an open shift for a cash payment', async () => {
  const { context, payment } = await createCashPaymentInClosedShift();

  await expect(reversePartyPayment(context, payment)).rejects.toMatchObject({ code: 'shiftNotOpen' });
});

test('rejects a second reversal of one payment', async () => {
  const { context, partyKey } = await createTestParty('customer', 2000);
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'card' });
  await reversePartyPayment(context, payment);

  await expect(reversePartyPayment(context, payment)).rejects.toMatchObject({
    code: 'paymentAlreadyReversed',
  });
});

test('rejects the reversal of a reversal', async () => {
  const { context, partyKey } = await createTestParty('customer', 2000);
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'card' });
  const reversal = await reversePartyPayment(context, payment);

  await expect(reversePartyPayment(context, reversal)).rejects.toMatchObject({ code: 'documentNotPayment' });
});

test('reverts lastPaymentDate to the previous payment', async () => {
  const { context, partyKey } = await createTestParty('customer', 2000);
  await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'card' });
  context.clock.setTime(Date.parse('2027-01-20T10:00:00Z'));
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'card' });

  await reversePartyPayment(context, payment);

  expect(await getPartyDetail(context, partyKey)).toMatchObject({ lastPaymentDate: '2027-01-15' });
});
