import { createShiftContext } from '@test/support/createShiftContext';
import { createTestContext } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { recordCashMovement } from './recordCashMovement';

test.each([
  ['cashIn', 'owner', { cash: 500, ownerEquity: -500 }],
  ['cashIn', 'safeOrBank', { cash: 500, externalFunds: -500 }],
  ['cashIn', 'otherIncome', { cash: 500, otherIncome: -500 }],
  ['cashOut', 'expense', { cash: -500, expenses: 500 }],
  ['cashOut', 'owner', { cash: -500, ownerEquity: 500 }],
  ['cashOut', 'safeOrBank', { cash: -500, externalFunds: 500 }],
])('posts %s with reason %s', async (type, reason, expectedBalances) => {
  const context = await createShiftContext();

  await recordCashMovement(context, { type, reason, amount: 500 });

  expect(await getAccountBalances(context)).toEqual(expectedBalances);
});

test('rejects a reason of the other direction', async () => {
  const result = recordCashMovement(await createShiftContext(), {
    type: 'cashIn',
    reason: 'expense',
    amount: 500,
  });

  await expect(result).rejects.toMatchObject({ code: 'inputInvalid', parameters: { field: 'reason' } });
});

test('rejects a movement without an open shift', async () => {
  const result = recordCashMovement(await createTestContext(), {
    type: 'cashIn',
    reason: 'owner',
    amount: 500,
  });

  await expect(result).rejects.toMatchObject({ code: 'shiftNotOpen' });
});
