import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../WakeLock';

let acquisitionCount = 0;

export const expoWakeLock: WakeLock = {
  acquire() {
    acquisitionCount += 1;
    const tag = `wakeLock${acquisitionCount}`;
    const logFailure = (error: unknown) => console.warn(`Wake lock failed: tag=${tag}`, error);
    const activation = activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    };
  },
};
