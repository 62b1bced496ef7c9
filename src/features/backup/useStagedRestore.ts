import { useEffect, useRef, useState } from 'react';

import { useDependencies, useRestartApp } from '@/components/contexts';
import { useWakeLock } from '@/components/useWakeLock';
import {
  commitRestore,
  discardRestore,
  stageRestore,
  type RestoreSource,
  type StagedRestore,
} from '@/services/backup/restore';
import type { ServiceContext } from '@/services/ServiceContext';

type StagingState =
  | { status: 'staging'; completedFraction: number }
  | { status: 'staged'; stagedRestore: StagedRestore }
  | { status: 'failed'; error: unknown };

/** Stages source while the caller is mounted. Unmounting before confirmRestore discards the work. */
export function useStagedRestore(liveContext: ServiceContext | null, source: RestoreSource) {
  const dependencies = useDependencies();
  const [state, setState] = useState<StagingState>({ status: 'staging', completedFraction: 0 });
  const restartApp = useRestartApp();
  const isConfirmedRef = useRef(false);
  useWakeLock(state.status === 'staging');

  useEffect(() => {
    const controller = new AbortController();
    const staging = stageRestore(liveContext, dependencies, source, {
      signal: controller.signal,
      onProgress: (completedFraction) => setState({ status: 'staging', completedFraction }),
    });
    staging.then(
      (stagedRestore) => setState({ status: 'staged', stagedRestore }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      if (isConfirmedRef.current) return;
      controller.abort();
      // Failed staging leaves no file, and the next start deletes a file that could not be discarded.
      staging.then((stagedRestore) => discardRestore(dependencies, stagedRestore)).catch(() => undefined);
    };
  }, [dependencies, liveContext, source]);

  async function confirmRestore(stagedRestore: StagedRestore) {
    isConfirmedRef.current = true;
    await commitRestore(liveContext, dependencies, stagedRestore);
    restartApp();
  }

  return { state, confirmRestore };
}
