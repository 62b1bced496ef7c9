import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { addStaffDevice } from '@test/support/addStaffDevice';
import { createShiftContext } from '@test/support/createShiftContext';
import { getDocumentPosting } from '@test/support/getDocumentPosting';

import { closeShift } from './closeShift';
import { findOpenShift } from './currentShift';
import { openShift } from './openShift';

async function createClosedShiftContext() {
  const context = await createShiftContext({ openingFloat: 10000 });
  await closeShift(context, { countedCash: 10000 });
  return context;
}

test("posts the business's first float to openingEquity", async () => {
  const context = await createShiftContext({ openingFloat: 10000 });

  expect(await getDocumentPosting(context, context.shiftId)).toEqual({ cash: 10000, openingEquity: -10000 });
});

test('posts the difference from the last counted cash to externalFunds', async () => {
  const context = await createClosedShiftContext();

  const shift = await openShift(context, { openingFloat: 4000 });

  expect(await getDocumentPosting(context, shift.id)).toEqual({ cash: -6000, externalFunds: 6000 });
});

test('rejects a second open shift in one drawer', async () => {
  const context = await createShiftContext();

  await expect(openShift(context, { openingFloat: 0 })).rejects.toMatchObject({ code: 'shiftAlreadyOpen' });
});

test('allows one open shift in each drawer', async () => {
  const staffContext = await addStaffDevice(await createShiftContext());

  const shift = await openShift(staffContext, { openingFloat: 500 });

  expect(await findOpenShift(staffContext)).toEqual(shift);
});

test.each([
  ['before the last document', -1],
  ['more than 30 days after the last document', 30 * MILLISECONDS_PER_DAY + 1],
])('requires confirmation when the clock is %s', async (_description, offsetMs) => {
  const context = await createClosedShiftContext();
  context.clock.advanceTime(offsetMs);

  await expect(openShift(context, { openingFloat: 0 })).rejects.toMatchObject({
    code: 'dateConfirmationRequired',
  });
});

test('accepts an implausible date once it is confirmed', async () => {
  const context = await createClosedShiftContext();
  context.clock.advanceTime(-MILLISECONDS_PER_DAY);

  const shift = await openShift(context, { openingFloat: 0, isDateConfirmed: true });

  expect(shift.openedAt).toBe(context.clock.getTime());
});
