import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { restorePhone, sendChanges, syncPhones, takeBackup } from '@test/simulation/phoneActions';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { sellAmount } from '@test/support/sellProduct';

import { removeDevice } from '../devices/removeDevice';
import { closeShift } from '../shifts/closeShift';
import { getDrawer, requireOpenShift } from '../shifts/currentShift';
import { getShiftSummary } from '../shifts/getShiftSummary';
import { openShift } from '../shifts/openShift';

describe('after a phone is removed', () => {
  test('its drawer balance is in externalFunds', async () => {
    const { owner, staff } = await createTwoPhones();
    await sellAmount(staff, 500);
    await sendChanges(staff, owner);

    await removeDevice(owner, staff);

    expect(await getAccountBalances(owner)).toMatchObject({ cash: 10_000, externalFunds: 500 });
  });

  test('the cash of sales that arrive later also moves to externalFunds', async () => {
    const { owner, staff } = await createTwoPhones();
    await sellAmount(staff, 500);
    await removeDevice(owner, staff);

    await sendChanges(staff, owner);

    expect(await getAccountBalances(owner)).toMatchObject({ cash: 10_000, externalFunds: 500 });
  });

  test('its open shift has the status notCounted', async () => {
    const { owner, staff } = await createTwoPhones();
    const shift = await requireOpenShift(staff);

    await removeDevice(owner, staff);

    expect(await getShiftSummary(owner, { shiftId: shift.id })).toMatchObject({ status: 'notCounted' });
  });
});

describe('when the source of a restore stays in use', () => {
  test('its sales in the shift that was taken over add to the expected cash', async () => {
    const { owner } = await createTwoPhones();
    const newOwner = await restorePhone(takeBackup(owner));
    await sellAmount(owner, 500);
    await sellAmount(newOwner, 300);

    await sendChanges(owner, newOwner);

    expect(await getDrawer(newOwner)).toMatchObject({ balance: 10_800 });
  });

  test('its later shifts do not change the new phone’s own shift and expected cash', async () => {
    const { owner } = await createTwoPhones();
    await closeShift(owner, { countedCash: 10_000 });
    const backup = takeBackup(owner);
    await openShift(owner, { openingFloat: 10_000 });
    await closeShift(owner, { countedCash: 10_500 });
    await openShift(owner, { openingFloat: 10_500 });
    const newOwner = await restorePhone(backup);
    const shift = await openShift(newOwner, { openingFloat: 10_500 });

    await sendChanges(owner, newOwner);

    expect(await closeShift(newOwner, { countedCash: 10_500 })).toMatchObject({
      shiftId: shift.id,
      difference: 0,
    });
  });
});

test('separates the drawers of two restores of one backup', async () => {
  const { owner, clock } = await createTwoPhones();
  const firstPhone = await restorePhone(takeBackup(owner));
  clock.advanceTime(1000);
  const secondPhone = await restorePhone(takeBackup(owner));

  await syncPhones(firstPhone, secondPhone);

  expect(await getDrawer(firstPhone)).toMatchObject({ balance: 0 });
  expect(await getDrawer(secondPhone)).toMatchObject({ balance: 10_000 });
});
