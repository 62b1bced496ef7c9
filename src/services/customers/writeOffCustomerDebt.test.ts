import { createTestParty } from '@test/support/createTestParty';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { writeOffCustomerDebt } from './writeOffCustomerDebt';

test('moves part of a debt to badDebt', async () => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);

  await writeOffCustomerDebt(context, { customerId, amount: 1200, note: 'Moved away' });

  expect(await getAccountBalances(context)).toEqual({
    badDebt: 1200,
    receivables: 800,
    openingEquity: -2000,
  });
});

test('rejects more than the debt', async () => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);

  const result = writeOffCustomerDebt(context, { customerId, amount: 2001, note: 'Moved away' });

  await expect(result).rejects.toMatchObject({ code: 'writeOffExceedsBalance' });
});

test('requires a reason', async () => {
  const { context, partyId: customerId } = await createTestParty('customer', 2000);

  const result = writeOffCustomerDebt(context, { customerId, amount: 2000, note: '  ' });

  await expect(result).rejects.toMatchObject({ code: 'valueRequired', parameters: { field: 'note' } });
});
