import type { LongTaskOptions } from './longTask';

/** Returns a function that gives each consecutive step its options, by the step's part of totalWeight. */
export function divideProgress(
  { signal, onProgress }: LongTaskOptions,
  totalWeight: number,
): (stepWeight: number) => LongTaskOptions {
  let assignedWeight = 0;
  return (stepWeight) => {
    const startWeight = assignedWeight;
    assignedWeight += stepWeight;
    return {
      signal,
      onProgress: (fraction) => onProgress?.((startWeight + fraction * stepWeight) / totalWeight),
    };
  };
}
