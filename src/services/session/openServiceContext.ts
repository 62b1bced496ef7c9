import { DATABASE_FILE_NAME, openDatabase } from '@/database/openDatabase';
import type { AppDependencies } from '@/platform/AppDependencies';

import { createIdGenerator } from '../createIdGenerator';
import type { ServiceContext } from '../ServiceContext';

const DEVICE_ID_KEY = 'deviceId';

type Dependencies = Pick<AppDependencies, 'sqliteDriver' | 'clock' | 'crypto' | 'secureStorage'>;

export async function openServiceContext({
  sqliteDriver,
  clock,
  crypto,
  secureStorage,
}: Dependencies): Promise<ServiceContext> {
  const generateId = createIdGenerator(clock, crypto);
  let deviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (deviceId === null) {
    deviceId = generateId();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  }
  const database = await openDatabase(await sqliteDriver.open(DATABASE_FILE_NAME));
  return { database, clock, generateId, deviceId };
}
