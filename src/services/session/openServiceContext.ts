import { deleteTemporaryFiles, getLiveFileName } from '@/database/databaseFiles';
import { openDatabase, type DatabaseOptions } from '@/database/openDatabase';
import type { AppDependencies } from '@/platform/AppDependencies';

import { createIdGenerator } from '../createIdGenerator';
import type { ServiceContext } from '../ServiceContext';
import { resolveDeviceId } from './deviceIdentity';

type Dependencies = Pick<AppDependencies, 'sqliteDriver' | 'clock' | 'crypto' | 'secureStorage'>;

export async function openServiceContext(
  { sqliteDriver, clock, crypto, secureStorage }: Dependencies,
  options: DatabaseOptions = {},
): Promise<ServiceContext> {
  await deleteTemporaryFiles(sqliteDriver);
  const connection = await sqliteDriver.open(await getLiveFileName(sqliteDriver));
  const database = await openDatabase(connection, options);
  const context = { database, clock, generateId: createIdGenerator(clock, crypto) };
  try {
    return { ...context, deviceId: await resolveDeviceId(context, secureStorage) };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
