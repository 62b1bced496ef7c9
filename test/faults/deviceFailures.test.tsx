import { act, screen } from '@testing-library/react-native';

import { getDrawer } from '@/services/shifts/currentShift';
import { openTab, pressButton } from '@test/support/appDriver';
import { renderRegister } from '@test/support/renderRegister';

const FAILURE = new Error('Adapter failure');

async function expectCauseToBeShown() {
  expect(await screen.findByRole('alert', { name: /Adapter failure/ })).toBeOnTheScreen();
}

/** Makes SQLite itself report a full disk on the app's connection, in the middle of the next sale. */
async function renderWithFullDisk() {
  let connection;
  const phone = await renderRegister(({ dependencies: { sqliteDriver } }) => {
    const { open } = sqliteDriver;
    sqliteDriver.open = async (fileName) => (connection = await open(fileName));
  });
  await pressButton('Milk');
  await pressButton('Charge');
  await connection.query('create table padding (bytes blob)', []);
  await connection.query(
    'create temp trigger growFile after insert on ledgerEntry begin insert into padding values (zeroblob(100000)); end',
    [],
  );
  await connection.query('pragma max_page_count = 1', []);
  await pressButton('Complete sale');
  await screen.findByRole('alert', { name: /storage is full/ });
  return { ...phone, freeStorage: () => connection.query('pragma max_page_count = 1000000', []) };
}

async function openReceipt() {
  const phone = await renderRegister();
  await pressButton('Milk');
  await pressButton('Charge');
  await pressButton('Complete sale');
  await pressButton('Receipt');
  return phone.dependencies;
}

async function renderWithCameraFailure() {
  const { dependencies } = await renderRegister();
  await pressButton('Scan barcode');
  await screen.findByRole('img', { name: 'Camera' });
  await act(async () => dependencies.barcodeScanner.simulateFailure(FAILURE.message));
}

test('a full disk during a sale records nothing and keeps the cart', async () => {
  const { context } = await renderWithFullDisk();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Charge, €1.19' })).toBeOnTheScreen();
  expect(await getDrawer(context)).toMatchObject({ balance: 0 });
});

test('the sale succeeds once storage is freed', async () => {
  const { freeStorage } = await renderWithFullDisk();

  await freeStorage();
  await pressButton('Complete sale');

  expect(await screen.findByText('€1.19 paid in cash')).toBeOnTheScreen();
});

test('a retry after a render error keeps the cart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderRegister(({ dependencies }) => {
    dependencies.barcodeScanner.CameraPreview = () => {
      throw FAILURE;
    };
  });
  await pressButton('Milk');
  await pressButton('Scan barcode');
  await screen.findByRole('heading', { name: 'This screen stopped working' });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Charge, €1.19' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a camera failure shows its cause', async () => {
  await renderWithCameraFailure();

  await expectCauseToBeShown();
});

test('a retry after a camera failure opens the camera', async () => {
  await renderWithCameraFailure();

  await pressButton('Try again');

  expect(await screen.findByRole('img', { name: 'Camera' })).toBeOnTheScreen();
});

test.each([
  ['printer', 'openPrintDialog', 'Print'],
  ['printer', 'renderPdf', /PDF/],
  ['fileSystem', 'writeCacheFile', /PDF/],
  ['sharing', 'shareFile', /PDF/],
])('a failure of %s.%s shows its cause on the receipt', async (adapterName, methodName, buttonLabel) => {
  const dependencies = await openReceipt();
  jest.spyOn(dependencies[adapterName], methodName).mockRejectedValue(FAILURE);

  await pressButton(buttonLabel);

  await expectCauseToBeShown();
});

test('a picker failure shows its cause', async () => {
  await renderRegister(({ dependencies }) => dependencies.documentPicker.pickFile.mockRejectedValue(FAILURE));
  await openTab('Settings');
  await pressButton('Data transfer');
  await pressButton('Receive on this phone');

  await pressButton('Pick a file instead');

  await expectCauseToBeShown();
});

test('a notification failure shows its cause', async () => {
  await renderRegister(({ dependencies }) =>
    jest.spyOn(dependencies.notifications, 'replaceSchedule').mockRejectedValue(FAILURE),
  );

  await expectCauseToBeShown();
});
