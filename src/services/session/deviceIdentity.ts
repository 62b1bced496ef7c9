import * as v from 'valibot';

import type { SecureStorage } from '@/platform/SecureStorage';

import { findBusiness } from '../business/getBusiness';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { takeOverDevice } from './takeOverDevice';
import { runInTransaction } from '../writePath/runInTransaction';

/** The secure storage key of this phone's id. */
export const DEVICE_ID_KEY = 'deviceId';

/** The id under which the database was last written. It is copied with the file; secure storage is not. */
export const WRITER_DEVICE_ID: LocalValue<string | null> = {
  key: 'writerDeviceId',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

/** Makes context.deviceId, a new id, the successor of the database's previous writer. */
export function claimDatabase(context: ServiceContext): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const business = await findBusiness(transaction);
    const writerDeviceId = await readLocalValue(transaction, WRITER_DEVICE_ID);
    if (business)
      await takeOverDevice(transaction, { sourceDeviceId: writerDeviceId ?? business.ownerDeviceId });
    await writeLocalValue(transaction, WRITER_DEVICE_ID, transaction.deviceId);
  });
}

/**
 * Returns the stored id only if the database agrees with it. A database that the operating system
 * restored, or an id that outlived a reinstall, would otherwise reuse change log sequence numbers.
 */
export async function resolveDeviceId(
  context: Omit<ServiceContext, 'deviceId'>,
  secureStorage: SecureStorage,
): Promise<string> {
  const storedDeviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  const writerDeviceId = await readLocalValue(context, WRITER_DEVICE_ID);
  if (storedDeviceId !== null && storedDeviceId === writerDeviceId) return storedDeviceId;

  const deviceId = context.generateId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  await claimDatabase({ ...context, deviceId });
  return deviceId;
}
