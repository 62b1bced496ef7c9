import { useEffect } from 'react';

import { useDependencies } from './contexts';

export function useWakeLock(isActive = true): void {
  const { wakeLock } = useDependencies();
  useEffect(() => (isActive ? wakeLock.acquire() : undefined), [isActive, wakeLock]);
}
