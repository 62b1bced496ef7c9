import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/domain/errors/DomainError';
import type { LongTaskOptions } from '@/services/longTask';

import { useWakeLock } from './useWakeLock';

export type LongTask = ReturnType<typeof useLongTask>;

/** Tracks one cancelable task. The screen stays on while it runs, and unmounting cancels it. */
export function useLongTask() {
  const [completedFraction, setCompletedFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useWakeLock(completedFraction !== null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to null when the user cancels. */
  async function runTask<Result>(
    task: (options: LongTaskOptions) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current = new AbortController();
    setCompletedFraction(0);
    try {
      return await task({ signal: controllerRef.current.signal, onProgress: setCompletedFraction });
    } catch (error) {
      if (hasErrorCode(error, 'operationCanceled')) return null;
      throw error;
    } finally {
      setCompletedFraction(null);
    }
  }

  return {
    isRunning: completedFraction !== null,
    completedFraction: completedFraction ?? 0,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
