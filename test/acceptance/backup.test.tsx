import { stat } from 'node:fs/promises';

import { screen } from '@testing-library/react-native';
import { omit } from 'es-toolkit/object';

import { countRecords } from '@/services/backup/archive/countRecords';
import { openTab, pressButton, pressControl, renderApp } from '@test/support/appDriver';
import { createEmptyPhone } from '@test/support/createTestPhone';
import { createTradingPhone, restartPhone } from '@test/support/restoreBackup';

/** A restore adds a device and its change log entries. */
async function countBusinessRecords({ context }) {
  return omit(await countRecords(context.database), ['device', 'changeLog']);
}

test('acceptance check 10: backup, reinstall and restore through the recovery guide give the same record counts', async () => {
  const phone = await createTradingPhone();
  const view = await renderApp(phone);
  await openTab('Settings');
  await pressButton('Backup and restore');
  await pressButton('Back up now');
  await screen.findByText('Did you save or send the backup file?');
  const [uri] = phone.dependencies.sharing.shareFile.mock.lastCall;
  await view.unmount();

  const reinstalledPhone = await createEmptyPhone();
  const file = { uri, name: 'backup.zip', byteCount: (await stat(uri)).size };
  reinstalledPhone.dependencies.documentPicker.pickFile.mockResolvedValue(file);
  await renderApp(reinstalledPhone);
  await pressControl('link', 'Restore');
  await pressButton('Pick backup file');
  await screen.findByText('1 product, 1 customer');
  await pressButton('Confirm');
  await screen.findByRole('tab', { name: 'Sell' });

  expect(await countBusinessRecords(await restartPhone(reinstalledPhone))).toEqual(
    await countBusinessRecords(phone),
  );
});
