import { activateDatabase } from './activateDatabase';
import type { BackupDependencies } from './BackupDependencies';
import { stageEmptyDatabase } from './stageDatabase';
import { claimDatabase } from '../session/deviceIdentity';

/** Keeps the unreadable live database as a damaged file, and makes an empty database the live one. */
export async function replaceDamagedDatabase(dependencies: BackupDependencies): Promise<void> {
  const stagedFileName = await stageEmptyDatabase(dependencies);
  await activateDatabase(null, dependencies, { stagedFileName, prepareDatabase: claimDatabase });
}
