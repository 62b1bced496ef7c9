import { createShiftContext } from '@test/support/createShiftContext';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { closeShift } from './closeShift';
import { findLastCountedCash } from './findLastCountedCash';

test.each([
  ['shortage', 8000, 2000],
  ['surplus', 10050, -50],
])('posts a %s to cashOverShort', async (_description, countedCash, cashOverShort) => {
  const context = await createShiftContext({ openingFloat: 10000 });

  await closeShift(context, { countedCash });

  expect(await getAccountBalances(context)).toEqual({
    cash: countedCash,
    cashOverShort,
    openingEquity: -10000,
  });
});

test('rejects a second close', async () => {
  const context = await createShiftContext();
  await closeShift(context, { countedCash: 0 });

  await expect(closeShift(context, { countedCash: 0 })).rejects.toMatchObject({ code: 'shiftNotOpen' });
});

test('has no last counted cash before the first close', async () => {
  const context = await createShiftContext({ openingFloat: 10000 });

  expect(await findLastCountedCash(context)).toBeNull();
});

test('sets the last counted cash', async () => {
  const context = await createShiftContext({ openingFloat: 10000 });

  await closeShift(context, { countedCash: 9950 });

  expect(await findLastCountedCash(context)).toBe(9950);
});
