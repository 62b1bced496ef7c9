import { createTestParty } from '@test/support/createTestParty';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { correctPartyBalance } from './correctPartyBalance';

test.each([
  ['customer', 2500, { receivables: 2500, openingEquity: -2500 }],
  ['customer', -300, { receivables: -300, openingEquity: 300 }],
  ['supplier', 1500, { payables: -1500, openingEquity: 1500 }],
])('sets a %s balance to %i against openingEquity', async (partyType, balance, expectedBalances) => {
  const { context, partyKey } = await createTestParty(partyType, 2000);

  await correctPartyBalance(context, { ...partyKey, balance, note: 'Copied wrongly' });

  expect(await getAccountBalances(context)).toEqual(expectedBalances);
});

test('rejects the current balance', async () => {
  const { context, partyKey } = await createTestParty('customer', 2000);

  const result = correctPartyBalance(context, { ...partyKey, balance: 2000, note: 'Copied wrongly' });

  await expect(result).rejects.toMatchObject({ code: 'balanceUnchanged' });
});

test('requires a reason', async () => {
  const { context, partyKey } = await createTestParty('customer', 2000);

  const result = correctPartyBalance(context, { ...partyKey, balance: 0, note: '' });

  await expect(result).rejects.toMatchObject({ code: 'valueRequired', parameters: { field: 'note' } });
});
