import { delay } from 'es-toolkit/promise';

import { DomainError } from '@/domain/errors/DomainError';

export interface LongTaskOptions {
  signal?: AbortSignal;
  /** completedFraction is between 0 and 1. */
  onProgress?: (completedFraction: number) => void;
}

/** Reports progress, yields the JavaScript thread to rendering, and throws if the task was canceled. */
export async function reportProgress(options: LongTaskOptions, completedFraction: number): Promise<void> {
  options.onProgress?.(completedFraction);
  await delay(0);
  if (options.signal?.aborted) throw new DomainError('operationCanceled');
}
