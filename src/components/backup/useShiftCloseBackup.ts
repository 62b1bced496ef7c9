import { useQueryClient } from '@tanstack/react-query';
import { use } from 'react';

import { hasErrorCode } from '@/domain/errors/DomainError';
import { runAutomaticBackup } from '@/services/backup/automaticBackup';
import { takeSnapshot } from '@/services/backup/takeSnapshot';

import { useDependencies, useServiceContext } from '../contexts';
import { CorruptionHandlerContext } from './CorruptionHandlerContext';

/** Returns a function that starts the snapshot and the automatic backup in the background. It never throws. */
export function useShiftCloseBackup(): () => void {
  const context = useServiceContext();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const handleCorruption = use(CorruptionHandlerContext);

  function handleFailure(error: unknown) {
    if (hasErrorCode(error, 'databaseCorrupt')) handleCorruption(error);
    else console.warn('Backup after shift close failed', error);
  }

  async function runBackups() {
    // JavaScript timers stop when the screen locks.
    const releaseWakeLock = dependencies.wakeLock.acquire();
    await takeSnapshot(context, dependencies).catch(handleFailure);
    await runAutomaticBackup(context, dependencies).catch(handleFailure);
    releaseWakeLock();
    await queryClient.invalidateQueries();
  }

  return () => void runBackups();
}
