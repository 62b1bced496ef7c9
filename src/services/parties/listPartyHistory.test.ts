import { range } from 'es-toolkit/math';

import { createTestParty } from '@test/support/createTestParty';
import { sellAmount } from '@test/support/sellProduct';

import { listPartyHistory } from './listPartyHistory';
import { recordPartyPayment } from './recordPartyPayment';
import { reversePartyPayment } from './reversePartyPayment';
import { PAGE_SIZE } from '../paging';
import { openShift } from '../shifts/openShift';

test('lists the newest entry first, each with the balance after it', async () => {
  const { context, partyId, partyKey } = await createTestParty('customer', 6000);
  await openShift(context, { openingFloat: 0 });
  await sellAmount(context, 4580, { method: 'credit', customerId: partyId });
  await recordPartyPayment(context, { ...partyKey, amount: 4000, method: 'cash' });

  const { rows } = await listPartyHistory(context, partyKey);

  expect(rows).toMatchObject([
    { type: 'customerPayment', amount: -4000, balance: 6580, lineCount: 0 },
    { type: 'sale', amount: 4580, balance: 10580, lineCount: 1 },
    { type: 'customerOpeningBalance', amount: 6000, balance: 6000, lineCount: 0 },
  ]);
});

test('continues the running balance on the next page', async () => {
  const { context, partyKey } = await createTestParty('customer', PAGE_SIZE + 1);
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await recordPartyPayment(context, { ...partyKey, amount: 1, method: 'card' });
  }

  const firstPage = await listPartyHistory(context, partyKey);
  const secondPage = await listPartyHistory(context, { ...partyKey, cursor: firstPage.nextCursor });

  expect([...firstPage.rows, ...secondPage.rows].map((entry) => entry.balance)).toEqual(range(PAGE_SIZE + 2));
});

test('marks a reversed payment', async () => {
  const { context, partyKey } = await createTestParty('supplier', 2000);
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'transfer' });
  await reversePartyPayment(context, payment);

  const { rows } = await listPartyHistory(context, partyKey);

  expect(rows.filter((entry) => entry.isReversed)).toMatchObject([payment]);
});
