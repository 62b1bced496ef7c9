import { screen, waitFor } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { getBusiness } from '@/services/business/getBusiness';
import { closeShift } from '@/services/shifts/closeShift';
import { openShift } from '@/services/shifts/openShift';
import { runInTransaction } from '@/services/writePath/runInTransaction';
import { updateEntity } from '@/services/writePath/writeEntities';
import { addStaffDevice } from '@test/support/addStaffDevice';
import { pressButton, renderApp, selectOption, typeOnKeypad, typeText } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { getAccountBalances } from '@test/support/getAccountBalances';

async function createPhoneWithShift() {
  const phone = await createTestPhone();
  await openShift(phone.context, { openingFloat: 10000 });
  return phone;
}

async function openShiftScreen(phone) {
  await renderApp(phone);
  await pressButton(/^Shift since/);
}

async function enterCountedCash(decimalText) {
  await pressButton('Close shift');
  await typeOnKeypad(decimalText);
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Count again' });
}

test('prefills the opening float with the last counted cash', async () => {
  const phone = await createPhoneWithShift();
  await closeShift(phone.context, { countedCash: 9950 });
  await renderApp(phone);

  await pressButton('Open shift');
  await screen.findByText('Counted at the last close: €99.50');
  await pressButton('Open shift');

  await pressButton(/^Shift since/);
  expect(await screen.findByLabelText('Opening float: €99.50')).toBeOnTheScreen();
});

test('opens a shift after an implausible date is confirmed', async () => {
  const phone = await createPhoneWithShift();
  await closeShift(phone.context, { countedCash: 10000 });
  phone.context.clock.advanceTime(40 * MILLISECONDS_PER_DAY);
  await renderApp(phone);
  await pressButton('Open shift');
  await screen.findByRole('heading', { name: 'Opening float' });
  await pressButton('Open shift');

  await pressButton('The date is right');

  expect(await screen.findByRole('button', { name: /^Shift since/ })).toBeOnTheScreen();
});

test('records cash in with its reason and note', async () => {
  const phone = await createPhoneWithShift();
  await openShiftScreen(phone);

  await pressButton('Cash in');
  await typeOnKeypad('12.5');
  await selectOption('Other income');
  await typeText('Note', 'Crates');
  await pressButton('Save');

  expect(await screen.findByLabelText('Cash in · Crates: +€12.50')).toBeOnTheScreen();
  expect(await getAccountBalances(phone.context)).toMatchObject({ otherIncome: -1250 });
});

test('does not prefill the counted cash', async () => {
  await openShiftScreen(await createPhoneWithShift());

  await pressButton('Close shift');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('shows a shortage before the shift is closed', async () => {
  await openShiftScreen(await createPhoneWithShift());

  await enterCountedCash('80');

  expect(screen.getByText('€20.00 short')).toBeOnTheScreen();
});

test('offers a sync after a staff phone closes its shift', async () => {
  const phone = await createPhoneWithShift();
  const { deviceId: ownerDeviceId } = await addStaffDevice(phone.context);
  const business = await getBusiness(phone.context);
  await runInTransaction(phone.context, (transaction) =>
    updateEntity(transaction, 'business', business.id, { ownerDeviceId }),
  );
  await openShiftScreen(phone);

  await enterCountedCash('100');
  await pressButton('Close shift');

  expect(await screen.findByRole('button', { name: 'Sync' })).toBeOnTheScreen();
});

test("shares another phone's shift from the history as a PDF", async () => {
  const phone = await createPhoneWithShift();
  await openShift(await addStaffDevice(phone.context, 'Back counter'), { openingFloat: 500 });
  await openShiftScreen(phone);

  await pressButton('Past shifts');
  await pressButton(/Back counter/);
  await pressButton('Export PDF');

  await waitFor(() =>
    expect(phone.dependencies.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'application/pdf'),
  );
});
