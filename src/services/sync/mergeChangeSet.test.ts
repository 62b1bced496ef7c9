import { range } from 'es-toolkit/math';

import { nodeCrypto } from '@dev/node/nodeCrypto';
import { createTwoPhones } from '@test/simulation/createTwoPhones';
import {
  acceptChanges,
  exportChanges,
  joinStaffPhone,
  restorePhone,
  sendChanges,
  syncPhones,
  takeBackup,
} from '@test/simulation/phoneActions';
import { dumpSharedRows } from '@test/simulation/syncAssertions';
import { sellAmount, sellProduct } from '@test/support/sellProduct';

import { ENTRIES_PER_PAGE } from './changeSetFormat';
import { mergeChangeSet } from './mergeChangeSet';
import { getVersionVector } from './versionVector';
import { createProducts } from '../catalog/createProduct';
import { getProductSummary } from '../catalog/productSummary';
import { updateProduct } from '../catalog/updateProduct';
import { getCustomer } from '../customers/getCustomer';
import { recordCustomerPayment } from '../customers/recordCustomerPayment';
import { updateCustomer } from '../customers/updateCustomer';
import { getRole } from '../session/role';

test('counts the merged changes', async () => {
  const { owner, staff, product, customerId } = await createTwoPhones();
  await sellProduct(staff, product);
  await sellProduct(staff, product);
  await recordCustomerPayment(staff, { customerId, amount: 500, method: 'cash' });

  const { changeCounts } = await sendChanges(staff, owner);

  expect(changeCounts).toEqual([
    { kind: 'sale', count: 2 },
    { kind: 'payment', count: 1 },
  ]);
});

test('gives the staff phone a new price', async () => {
  const { owner, staff, productId } = await createTwoPhones();
  await updateProduct(owner, { productId, salePrice: 250 });

  await sendChanges(owner, staff);

  expect(await getProductSummary(staff, { productId })).toMatchObject({ salePrice: 250 });
});

test('changes nothing on a second merge', async () => {
  const { owner, staff, product } = await createTwoPhones();
  await sellProduct(staff, product);
  const bytes = await exportChanges(staff, owner);
  await acceptChanges(owner, bytes);
  const expectedRows = await dumpSharedRows(owner);

  await acceptChanges(owner, bytes);

  expect(await dumpSharedRows(owner)).toEqual(expectedRows);
});

test('keeps the last write of each field', async () => {
  const { owner, staff, clock, customerId } = await createTwoPhones();
  await updateCustomer(staff, { customerId, name: 'Earlier name', phone: '555' });
  clock.advanceTime(1000);
  await updateCustomer(owner, { customerId, name: 'Later name' });

  await sendChanges(staff, owner);

  expect(await getCustomer(owner, { customerId })).toMatchObject({ name: 'Later name', phone: '555' });
});

test('lets a phone with negative clock skew overwrite an edit that it has received', async () => {
  const { owner, staff, customerId } = await createTwoPhones();
  staff.clock.skewMs = -86_400_000;
  await updateCustomer(owner, { customerId, name: 'Earlier name' });
  await sendChanges(owner, staff);
  await updateCustomer(staff, { customerId, name: 'Later name' });

  await sendChanges(staff, owner);

  expect(await getCustomer(owner, { customerId })).toMatchObject({ name: 'Later name' });
});

test('relays the sales of a third phone', async () => {
  const { owner, staff } = await createTwoPhones();
  const otherStaff = await joinStaffPhone(owner);
  await sellAmount(staff, 100);
  await sendChanges(staff, otherStaff);

  const { changeCounts } = await sendChanges(otherStaff, owner);

  expect(changeCounts).toEqual([{ kind: 'sale', count: 1 }]);
});

test('merges a change set of several pages', async () => {
  const { owner, staff } = await createTwoPhones();
  await createProducts(
    owner,
    range(2 * ENTRIES_PER_PAGE).map((index) => ({
      name: `Product ${index}`,
      salePrice: 100,
      quantity: 1000,
    })),
  );

  await sendChanges(owner, staff);

  expect(await dumpSharedRows(staff)).toEqual(await dumpSharedRows(owner));
});

test('writes no entry of its own on a staff phone', async () => {
  const { owner, staff, product, productId } = await createTwoPhones();
  await sellProduct(staff, product);
  await updateProduct(owner, { productId, costPrice: 150 });
  const sequenceNumber = (await getVersionVector(staff))[staff.deviceId];

  await sendChanges(owner, staff);

  expect(await getVersionVector(staff)).toMatchObject({ [staff.deviceId]: sequenceNumber });
});

test('rolls back when it is canceled', async () => {
  const { owner, staff, product } = await createTwoPhones();
  await sellProduct(staff, product);
  const expectedRows = await dumpSharedRows(owner);
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction: number) => fraction > 0 && controller.abort(),
  };

  const result = mergeChangeSet(owner, nodeCrypto, { bytes: await exportChanges(staff, owner) }, options);

  await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
  expect(await dumpSharedRows(owner)).toEqual(expectedRows);
});

describe('after a restore on a new phone', () => {
  test('makes the former owner phone a staff phone', async () => {
    const { owner } = await createTwoPhones();

    await sendChanges(await restorePhone(takeBackup(owner)), owner);

    expect(await getRole(owner)).toBe('staff');
  });

  test('recovers from a gap once the refusing phone has replied', async () => {
    const { owner, staff } = await createTwoPhones();
    const backup = takeBackup(owner);
    await sellAmount(staff, 100);
    await syncPhones(staff, owner);
    const newOwner = await restorePhone(backup);
    await expect(acceptChanges(newOwner, await exportChanges(staff, owner))).rejects.toMatchObject({
      code: 'changeSetIncomplete',
    });

    await syncPhones(newOwner, staff);

    expect(await dumpSharedRows(newOwner)).toEqual(await dumpSharedRows(staff));
  });

  test('recovers from a gap with the whole log', async () => {
    const { owner, staff } = await createTwoPhones();
    const backup = takeBackup(owner);
    await sellAmount(staff, 100);
    await syncPhones(staff, owner);

    const { changeCounts } = await acceptChanges(
      await restorePhone(backup),
      await exportChanges(staff, owner, true),
    );

    expect(changeCounts).toEqual([{ kind: 'sale', count: 1 }]);
  });
});
