import { addStaffDevice } from '@test/support/addStaffDevice';
import { createShiftContext } from '@test/support/createShiftContext';
import { refundFirstLine } from '@test/support/refundFirstLine';
import { sellAmount } from '@test/support/sellProduct';

import { PAGE_SIZE } from '../paging';
import { closeShift } from './closeShift';
import { listShifts } from './listShifts';
import { openShift } from './openShift';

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

test('lists every drawer for the owner and only its own for a staff phone', async () => {
  const context = await createShiftContext();
  const staffContext = await addStaffDevice(context);
  const { id } = await openShift(staffContext, { openingFloat: 0 });

  expect((await listShifts(context, {})).rows).toMatchObject([{ id }, { id: context.shiftId }]);
  expect((await listShifts(staffContext, {})).rows).toMatchObject([{ id }]);
});
