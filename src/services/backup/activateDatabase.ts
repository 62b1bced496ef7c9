import {
  getLiveFileName,
  getNextFileName,
  getTemporaryFileName,
  pruneDatabaseFiles,
  renameDatabaseFile,
} from '@/database/databaseFiles';
import { withDatabaseFile } from '@/database/withDatabaseFile';

import { findBusiness } from '../business/getBusiness';
import { createIdGenerator } from '../createIdGenerator';
import type { ServiceContext } from '../ServiceContext';
import type { BackupDependencies } from './BackupDependencies';
import { copyPhoneSettings } from './copyPhoneSettings';
import { DEVICE_ID_KEY } from '../session/deviceIdentity';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';

/** The live database and one safety copy. */
const KEPT_SHOP_FILE_COUNT = 2;

interface Activation {
  stagedFileName: string;
  /** The phone's id from now on. Generated when omitted. */
  deviceId?: string;
  /** Runs on the staged database before it goes live. */
  prepareDatabase: (transaction: TransactionContext) => Promise<void>;
}

/** A database with a business stays as the safety copy. An unreadable one is never deleted. */
async function retireDatabase(
  liveContext: ServiceContext | null,
  { sqliteDriver, clock }: BackupDependencies,
  fileName: string,
) {
  if (!liveContext) {
    await renameDatabaseFile(
      sqliteDriver,
      fileName,
      await getNextFileName(sqliteDriver, 'damaged', clock.getTime()),
    );
  } else if (!(await findBusiness(liveContext))) {
    await renameDatabaseFile(sqliteDriver, fileName, getTemporaryFileName(liveContext.generateId()));
  }
  await pruneDatabaseFiles(sqliteDriver, 'shop', KEPT_SHOP_FILE_COUNT);
}

/**
 * Makes a staged database the live one with a single rename. liveContext is null when the live database
 * is unreadable. It still refers to the replaced file afterwards, so the caller must reopen the database.
 */
export async function activateDatabase(
  liveContext: ServiceContext | null,
  dependencies: BackupDependencies,
  activation: Activation,
): Promise<void> {
  const { sqliteDriver, secureStorage, clock, crypto } = dependencies;
  const generateId = createIdGenerator(clock, crypto);
  const { stagedFileName, deviceId = generateId(), prepareDatabase } = activation;
  if (!(await sqliteDriver.listFileNames()).includes(stagedFileName)) {
    throw new Error(`Staged database not found: stagedFileName=${stagedFileName}`);
  }
  await withDatabaseFile(sqliteDriver, stagedFileName, async (database) => {
    if (liveContext) await copyPhoneSettings(liveContext.database, database);
    await runInTransaction({ database, clock, generateId, deviceId }, prepareDatabase);
  });

  // After a crash between these steps, the old database opens without its id and keeps its role.
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  const replacedFileName = await getLiveFileName(sqliteDriver);
  await renameDatabaseFile(
    sqliteDriver,
    stagedFileName,
    await getNextFileName(sqliteDriver, 'shop', clock.getTime()),
  );

  // A rejection after the rename would leave the app writing to the replaced file.
  await retireDatabase(liveContext, dependencies, replacedFileName).catch((error: unknown) =>
    console.warn(`Retiring the replaced database failed: fileName=${replacedFileName}`, error),
  );
}
