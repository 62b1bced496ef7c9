import { useState } from 'react';

import { useLongTask } from '@/components/useLongTask';
import type { LongTaskOptions } from '@/services/longTask';

/**
 * A long task on received data, whose error stays until it is cleared. The camera must be closed meanwhile,
 * or it would receive the same looping frames and fail again.
 */
export function useReceiveTask() {
  const task = useLongTask();
  const [error, setError] = useState<unknown>(null);

  /** Resolves to null when processData fails or is canceled. */
  function runTask<Result>(
    processData: (options: LongTaskOptions) => Promise<Result>,
  ): Promise<Result | null> {
    setError(null);
    return task.runTask(processData).catch((cause: unknown) => {
      setError(cause);
      return null;
    });
  }

  return { ...task, runTask, error, clearError: () => setError(null) };
}
