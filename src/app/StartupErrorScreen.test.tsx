import { readFile } from 'node:fs/promises';

import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { listDatabaseFiles } from '@/database/databaseFiles';
import { countRecords } from '@/services/backup/archive/countRecords';
import { takeSnapshot } from '@/services/backup/takeSnapshot';
import { openTab, pressButton, renderApp } from '@test/support/appDriver';
import { corruptDatabase } from '@test/support/corruptDatabase';
import { createTradingPhone, restartPhone } from '@test/support/restoreBackup';

const CORRUPTION_MESSAGE = 'The shop’s data file is damaged.';

test('restores a snapshot when the database is corrupt', async () => {
  const phone = await createTradingPhone();
  await takeSnapshot(phone.context, phone.dependencies);
  await corruptDatabase(phone);
  await renderApp(phone);

  await pressButton('Copy from shift close');
  await pressButton('Confirm');
  await screen.findByRole('tab', { name: 'Sell' });

  const { context } = await restartPhone(phone);
  expect(await countRecords(context.database)).toMatchObject({ sale: 2 });
});

test('keeps the damaged file when the app starts again at Welcome', async () => {
  const phone = await createTradingPhone();
  const { sqliteDriver } = phone.dependencies;
  const damagedBytes = await corruptDatabase(phone);
  await renderApp(phone);

  await pressButton('From a file or another phone');
  await pressButton('Continue');
  await screen.findByRole('link', { name: 'Restore' });

  const [{ fileName }] = await listDatabaseFiles(sqliteDriver, 'damaged');
  expect(damagedBytes.equals(await readFile(sqliteDriver.getFilePath(fileName)))).toBe(true);
});

test('shows the error screen when a query reads a corrupt table', async () => {
  const phone = await createTradingPhone();
  await corruptDatabase(phone, 'customer');
  await renderApp(phone);

  await openTab('Customers');

  expect(await screen.findByRole('heading', { name: 'Your shop could not be opened' })).toBeOnTheScreen();
});

test('shows the error screen when a backup reads a corrupt table', async () => {
  const phone = await createTradingPhone();
  await corruptDatabase(phone, 'deliveryLine');
  await renderApp(phone);
  await openTab('Settings');
  await pressButton('Backup and restore');

  await pressButton('Back up now');

  await screen.findByRole('heading', { name: 'Your shop could not be opened' });
  expect(screen.getByText(CORRUPTION_MESSAGE)).toBeOnTheScreen();
});

test('offers no restore over a database from a newer version', async () => {
  const phone = await createTradingPhone();
  await sql`pragma user_version = 999`.execute(phone.context.database);

  await renderApp(phone);

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
});

test('opens the shop on retry after a transient failure', async () => {
  const phone = await createTradingPhone();
  jest.spyOn(phone.dependencies.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
  await renderApp(phone);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Sell' })).toBeOnTheScreen();
});
