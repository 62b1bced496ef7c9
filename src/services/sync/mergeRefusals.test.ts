import JSZip from 'jszip';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { nodeCrypto } from '@dev/node/nodeCrypto';
import { createTwoPhones } from '@test/simulation/createTwoPhones';
import {
  createOwnerPhone,
  exportChanges,
  joinStaffPhone,
  restorePhone,
  sendChanges,
  syncPhones,
  takeBackup,
} from '@test/simulation/phoneActions';
import { openSimulatedPhone, type SimulatedPhone } from '@test/simulation/simulatedPhone';
import { dumpSharedRows } from '@test/simulation/syncAssertions';
import { sellAmount } from '@test/support/sellProduct';

import { CHANGE_SET_MANIFEST_NAME } from './changeSetFormat';
import { mergeChangeSet } from './mergeChangeSet';
import { removeDevice } from '../devices/removeDevice';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

async function expectRefusal(recipient: SimulatedPhone, bytes: Uint8Array, code: string) {
  const expectedRows = await dumpSharedRows(recipient);
  await expect(mergeChangeSet(recipient, nodeCrypto, { bytes })).rejects.toMatchObject({ code });
  expect(await dumpSharedRows(recipient)).toEqual(expectedRows);
}

async function editFiles(bytes: Uint8Array, editText: (text: string, fileName: string) => string) {
  const zip = await JSZip.loadAsync(bytes);
  for (const file of Object.values(zip.files))
    zip.file(file.name, editText(await file.async('text'), file.name));
  return zip.generateAsync({ type: 'uint8array' });
}

describe('refuses, and changes nothing for,', () => {
  test('a file that is not a change set', async () => {
    await expectRefusal(
      await createOwnerPhone(),
      new TextEncoder().encode('name,price'),
      'changeSetUnrecognized',
    );
  });

  test('a change set from another business', async () => {
    const owner = await createOwnerPhone(1);

    await expectRefusal(owner, await exportChanges(await createOwnerPhone(2), owner), 'changeSetForeign');
  });

  test('its own change set', async () => {
    const { owner, staff } = await createTwoPhones();

    await expectRefusal(owner, await exportChanges(owner, staff), 'changeSetFromSelf');
  });

  test('a change set from an unknown phone', async () => {
    const owner = await createOwnerPhone();
    const unknownPhone = await openSimulatedPhone(owner.environment, owner.takeSnapshot());

    await expectRefusal(owner, await exportChanges(unknownPhone, owner), 'changeSetFromUnknownDevice');
  });

  test('a change set from a newer version', async () => {
    const zip = new JSZip().file(
      CHANGE_SET_MANIFEST_NAME,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }),
    );

    await expectRefusal(
      await createOwnerPhone(),
      await zip.generateAsync({ type: 'uint8array' }),
      'changeSetTooNew',
    );
  });

  test('a page that differs from its hash', async () => {
    const { owner, staff } = await createTwoPhones();
    await sellAmount(staff, 777);

    const bytes = await editFiles(await exportChanges(staff, owner), (text) =>
      text.replace('[777]', '[778]'),
    );

    await expectRefusal(owner, bytes, 'changeSetDamaged');
  });

  test('an unbalanced document', async () => {
    const { owner, staff } = await createTwoPhones();
    await sellAmount(staff, 777);
    await staff.database.updateTable('ledgerEntry').set({ debit: 700 }).where('debit', '=', 777).execute();

    await expectRefusal(owner, await exportChanges(staff, owner), 'changeSetDamaged');
  });

  test('a debt that differs from its ledger entry', async () => {
    const { owner, staff, customerId } = await createTwoPhones();
    await sellAmount(staff, 777, { method: 'credit', customerId });
    await staff.database.updateTable('partyTransaction').set({ amount: 1 }).execute();

    await expectRefusal(owner, await exportChanges(staff, owner), 'changeSetDamaged');
  });

  test('a change set from a removed phone, on a staff phone', async () => {
    const { owner, staff } = await createTwoPhones();
    await removeDevice(owner, staff);
    const otherStaff = await joinStaffPhone(owner);

    await expectRefusal(otherStaff, await exportChanges(staff, otherStaff), 'changeSetFromRemovedDevice');
  });

  test('a change set, on a phone that reused its sequence numbers', async () => {
    const { owner, staff, clock } = await createTwoPhones();
    const rolledBackStaff = {
      ...(await openSimulatedPhone(staff.environment, staff.takeSnapshot())),
      deviceId: staff.deviceId,
    };
    await sellAmount(staff, 100);
    await syncPhones(staff, owner);
    clock.advanceTime(1000);
    await sellAmount(rolledBackStaff, 200);

    await expectRefusal(rolledBackStaff, await exportChanges(owner, staff), 'changeLogRolledBack');
  });
});

describe('requires confirmation before it', () => {
  test('accepts the sales of a removed phone', async () => {
    const { owner, staff } = await createTwoPhones();
    await sellAmount(staff, 100);
    await removeDevice(owner, staff);

    await expectRefusal(owner, await exportChanges(staff, owner), 'mergeHasRemovedDevice');
  });

  test('passes the owner role to a restored phone', async () => {
    const owner = await createOwnerPhone();

    await expectRefusal(
      owner,
      await exportChanges(await restorePhone(takeBackup(owner)), owner),
      'mergeChangesOwner',
    );
  });

  test('adds the copy of a staff phone', async () => {
    const { owner, staff } = await createTwoPhones();

    await expectRefusal(
      owner,
      await exportChanges(await restorePhone(takeBackup(staff)), owner),
      'mergeAddsDevice',
    );
  });
});

test('rejects a confirmation in staff mode', async () => {
  const owner = await createOwnerPhone();
  const newOwner = await restorePhone(takeBackup(owner));
  await writeLocalValue(owner, IS_STAFF_MODE_ACTIVE, true);

  await expect(sendChanges(newOwner, owner)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
