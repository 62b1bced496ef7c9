import { addStaffDevice } from '@test/support/addStaffDevice';
import { createShiftContext } from '@test/support/createShiftContext';
import { refundFirstLine } from '@test/support/refundFirstLine';
import { sellAmount } from '@test/support/sellProduct';

import { PAGE_SIZE } from '../paging';
import { closeShift } from './closeShift';
import { listShifts } from './listShifts';
import { openShift } from './openShift';

async function openShiftsOnTwoPhones() {
  const context = await createShiftContext();
  const staffContext = await addStaffDevice(context);
  const { id: staffShiftId } = await openShift(staffContext, { openingFloat: 0 });
  return { context, staffContext, staffShiftId };
}

test('pages from the newest shift to the oldest', async () => {
  const context = await createShiftContext();
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await closeShift(context, { countedCash: 0 });
    await openShift(context, { openingFloat: 0 });
  }

  const firstPage = await listShifts(context, {});
  const secondPage = await listShifts(context, { cursor: firstPage.nextCursor });

  expect(firstPage.rows[0]).toMatchObject({ shiftNumber: PAGE_SIZE + 1, status: 'open' });
  expect(secondPage).toMatchObject({ rows: [{ shiftNumber: 1, status: 'closed' }], nextCursor: null });
});

test('totals the sales of every method, less refunds', async () => {
  const context = await createShiftContext({ openingFloat: 10000 });
  await sellAmount(context, 700, { method: 'transfer' });
  await refundFirstLine(context, await sellAmount(context, 100, { quantity: 3000 }));

  expect((await listShifts(context, {})).rows).toMatchObject([{ salesTotal: 900 }]);
});

test('lists the shifts of every drawer for the owner', async () => {
  const { context, staffShiftId } = await openShiftsOnTwoPhones();

  expect((await listShifts(context, {})).rows).toMatchObject([{ id: staffShiftId }, { id: context.shiftId }]);
});

test('lists only the shifts of its own drawer for a staff phone', async () => {
  const { staffContext, staffShiftId } = await openShiftsOnTwoPhones();

  expect((await listShifts(staffContext, {})).rows).toMatchObject([{ id: staffShiftId }]);
});
