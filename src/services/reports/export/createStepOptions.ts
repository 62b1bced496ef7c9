import type { LongTaskOptions } from '../../longTask';

/** Maps the progress of one of stepCount equal steps to the progress of the whole task. */
export function createStepOptions(
  options: LongTaskOptions,
  stepIndex: number,
  stepCount: number,
): LongTaskOptions {
  return {
    signal: options.signal,
    onProgress: (completedFraction) => options.onProgress?.((stepIndex + completedFraction) / stepCount),
  };
}
