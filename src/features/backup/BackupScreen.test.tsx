import { screen, waitFor } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { countRecords } from '@/services/backup/archive/countRecords';
import { listLocalCopies } from '@/services/backup/localCopies';
import { createNodeFileSystem } from '@dev/node/createNodeFileSystem';
import { openTab, pressButton, pressControl, renderApp, typeOnKeypad } from '@test/support/appDriver';
import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { replaceContent } from '@test/support/editBackup';
import { createBackup, createTradingPhone, restartPhone, restoreBackup } from '@test/support/restoreBackup';
import { sellAmount } from '@test/support/sellProduct';

async function openBackupScreen(phone) {
  await renderApp(phone);
  await openTab('Settings');
  await pressButton('Backup and restore');
}

test.each([
  ['Yes', 'Today'],
  ['No', 'None yet'],
])(
  'after the answer %p to whether the file was saved, shows the last backup as %p',
  async (answer, expectedAge) => {
    await openBackupScreen(await createTestPhone());

    await pressButton('Back up now');
    await pressButton(answer);

    await screen.findByRole('button', { name: 'Back up now' });
    expect(await screen.findByLabelText(`Last backup: ${expectedAge}`)).toBeOnTheScreen();
  },
);

test('shows the cause when the share sheet fails', async () => {
  const phone = await createTestPhone();
  phone.dependencies.sharing.shareFile.mockRejectedValue(new Error('No activity'));
  await openBackupScreen(phone);

  await pressButton('Back up now');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No activity/);
});

test('opens from the reminder after seven days', async () => {
  const phone = await createTestPhone();
  phone.dependencies.clock.advanceTime(7 * MILLISECONDS_PER_DAY);
  await renderApp(phone);
  await openTab('Settings');

  await pressButton('Back up');

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});

test('enables automatic backups in a picked directory', async () => {
  const phone = await createTestPhone();
  const { dataDirectory: externalDirectory } = await createEmptyPhone();
  phone.dependencies.fileSystem = createNodeFileSystem(phone.dataDirectory, externalDirectory);
  await openBackupScreen(phone);

  await pressControl('switch', 'Automatic backup');

  expect(await screen.findByRole('switch', { name: /^Automatic backup/, checked: true })).toBeOnTheScreen();
});

test('takes a snapshot when a shift closes', async () => {
  const phone = await createTradingPhone();
  await renderApp(phone);
  await pressButton(/^Shift since/);
  await pressButton('Close shift');
  await typeOnKeypad('101.19');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Count again' });

  await pressButton('Close shift');

  await waitFor(async () =>
    expect(await listLocalCopies(phone.dependencies)).toMatchObject([{ kind: 'snapshot' }]),
  );
});

test('warns of newer sales before a restore', async () => {
  const phone = await createTradingPhone();
  phone.dependencies.documentPicker.pickFile.mockResolvedValue(await createBackup(phone));
  await sellAmount(phone.context, 500);
  await openBackupScreen(phone);

  await pressButton('Pick backup file');

  expect(await screen.findByText('1 newer sale on this phone would be lost.')).toBeOnTheScreen();
});

test('confirms a restore with a toast', async () => {
  const phone = await createTradingPhone();
  phone.dependencies.documentPicker.pickFile.mockResolvedValue(await createBackup(phone));
  await openBackupScreen(phone);

  await pressButton('Pick backup file');
  await pressButton('Replace my data');

  expect(await screen.findByRole('alert', { name: 'Your data is restored' })).toBeOnTheScreen();
});

test('explains why a file cannot be restored', async () => {
  const phone = await createTestPhone();
  const file = await replaceContent(await createBackup(phone), Buffer.from('%PDF'));
  phone.dependencies.documentPicker.pickFile.mockResolvedValue(file);
  await openBackupScreen(phone);

  await pressButton('Pick backup file');

  expect(await screen.findByText('This file is not a backup from this app.')).toBeOnTheScreen();
});

test('restores the safety copy', async () => {
  const phone = await createTradingPhone();
  const file = await createBackup(phone);
  await sellAmount(phone.context, 500);
  const restoredPhone = await restoreBackup(phone, { file });
  await openBackupScreen(restoredPhone);

  await pressButton('Before the last restore');
  await pressButton('Replace my data');
  await screen.findByRole('tab', { name: 'Sell' });

  const { context } = await restartPhone(restoredPhone);
  expect(await countRecords(context.database)).toMatchObject({ sale: 3 });
});

test('the recovery guide starts a new business for a CSV file', async () => {
  const phone = await createEmptyPhone();
  phone.dependencies.documentPicker.pickFile.mockResolvedValue({
    uri: 'products',
    name: 'Products.CSV',
    byteCount: 10,
  });
  await renderApp(phone);
  await pressControl('link', 'Restore');

  await pressButton('Pick backup file');

  expect(await screen.findByRole('heading', { name: 'Your business' })).toBeOnTheScreen();
});
