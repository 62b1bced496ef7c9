import { screen } from '@testing-library/react-native';

import { installStaffCopy } from '@/services/backup/installStaffCopy';
import { createCustomer } from '@/services/customers/createCustomer';
import { createStaffCopy } from '@/services/devices/createStaffCopy';
import { acceptInvitationReply, createInvitation } from '@/services/devices/invitations';
import { replyToInvitation } from '@/services/devices/pendingJoin';
import { removeDevice } from '@/services/devices/removeDevice';
import { renameDevice } from '@/services/devices/renameDevice';
import { createChangeSet } from '@/services/sync/createChangeSet';
import { nodeCrypto } from '@dev/node/nodeCrypto';
import { openTab, pressButton, renderApp, scanCode, typeText } from '@test/support/appDriver';
import { createEmptyPhone, createTestPhone, type TestPhone } from '@test/support/createTestPhone';
import { restartPhone } from '@test/support/restoreBackup';

async function startJoining(owner: TestPhone) {
  const phone = await createEmptyPhone();
  const text = JSON.stringify(await createInvitation(owner.context, nodeCrypto));
  return { phone, ...(await replyToInvitation(phone.context, { text })) };
}

async function createOwnerAndStaff() {
  const owner = await createTestPhone();
  const { phone, reply } = await startJoining(owner);
  const { deviceId } = await acceptInvitationReply(owner.context, { text: JSON.stringify(reply) });
  await renameDevice(owner.context, { deviceId, name: 'Counter' });
  const file = await createStaffCopy(owner.context, owner.dependencies, { deviceId });
  await installStaffCopy(phone.context, phone.dependencies, { file, deviceId });
  return { owner, staff: await restartPhone(phone) };
}

async function receiveChanges(recipient: TestPhone, sender: TestPhone) {
  const bytes = await createChangeSet(sender.context, nodeCrypto, {
    recipientDeviceId: recipient.context.deviceId,
  });
  const uri = await recipient.dependencies.fileSystem.writeCacheFile('sync.zip', [bytes]);
  recipient.dependencies.documentPicker.pickFile.mockResolvedValue({
    uri,
    name: 'sync.zip',
    byteCount: bytes.length,
  });
  await renderApp(recipient);
  await openTab('Settings');
  await pressButton('Sync with another phone');
  await pressButton('Receive changes');
  await pressButton('Pick a file instead');
}

async function openStaffPhoneMenu() {
  await renderApp((await createOwnerAndStaff()).owner);
  await openTab('Settings');
  await pressButton('Phones');
  await pressButton('Counter');
}

test('renames a phone', async () => {
  await openStaffPhoneMenu();

  await pressButton('Rename');
  await typeText('Phone name', 'Evening till');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Evening till, Staff, Not synced yet' }),
  ).toBeOnTheScreen();
});

test('removes a phone after a confirmation', async () => {
  await openStaffPhoneMenu();

  await pressButton('Remove phone');
  await screen.findByText('Remove Counter?');
  await pressButton('Remove phone');

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

test('accepts the changes of a removed phone after a confirmation', async () => {
  const { owner, staff } = await createOwnerAndStaff();
  await createCustomer(staff.context, { name: 'Customer A' });
  await removeDevice(owner.context, staff.context);

  await receiveChanges(owner, staff);
  await pressButton('Accept changes');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});

test('lists the conflicts after a sync', async () => {
  const { owner, staff } = await createOwnerAndStaff();
  for (const phone of [owner, staff]) await createCustomer(phone.context, { name: 'Customer A' });

  await receiveChanges(owner, staff);
  await pressButton('Finish');

  expect(
    await screen.findByRole('button', { name: 'Customer A, Two customers now have this name.' }),
  ).toBeOnTheScreen();
});

test('gives the reason for refusing the changes of another business', async () => {
  await receiveChanges(await createTestPhone(), await createTestPhone());

  expect(await screen.findByText('These changes belong to another business.')).toBeOnTheScreen();
});

test('gives the reason for refusing a QR code that is not an invitation', async () => {
  const phone = await createEmptyPhone();
  await renderApp(phone);
  await pressButton('Join by invitation');

  await scanCode(phone, 'https://example.com', 'qr');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This is not an invitation/);
});

test('resumes joining at the reply after a restart', async () => {
  await renderApp((await startJoining(await createTestPhone())).phone);

  await pressButton('Join by invitation');

  expect(await screen.findByRole('img', { name: 'Reply QR code' })).toBeOnTheScreen();
});
