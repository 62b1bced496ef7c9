import { createTestParty } from '@test/support/createTestParty';

import { archiveParty, reactivateParty } from './archiveParty';
import { correctPartyBalance } from './correctPartyBalance';
import { listCustomers } from '../customers/listCustomers';

test('moves a customer from the active list to the archive', async () => {
  const { context, partyId, partyKey } = await createTestParty('customer', 0);

  await archiveParty(context, partyKey);

  expect((await listCustomers(context)).rows).toEqual([]);
  expect((await listCustomers(context, { isArchived: true })).rows).toMatchObject([{ id: partyId }]);
});

test.each([1, -1])('rejects a balance of %i', async (balance) => {
  const { context, partyKey } = await createTestParty('customer', balance);

  await expect(archiveParty(context, partyKey)).rejects.toMatchObject({ code: 'balanceNotZero' });
});

test.each([500, -500])('lists an archived customer whose balance becomes %i', async (balance) => {
  const { context, partyKey } = await createTestParty('customer', 0);
  await archiveParty(context, partyKey);

  await correctPartyBalance(context, { ...partyKey, balance, note: 'Late entry' });

  expect((await listCustomers(context)).rows).toMatchObject([{ balance, isArchived: 1 }]);
});

test('returns a reactivated customer to the active list', async () => {
  const { context, partyId, partyKey } = await createTestParty('customer', 0);
  await archiveParty(context, partyKey);

  await reactivateParty(context, partyKey);

  expect((await listCustomers(context)).rows).toMatchObject([{ id: partyId, isArchived: 0 }]);
});
