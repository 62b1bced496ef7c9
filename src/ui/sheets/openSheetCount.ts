import { useLayoutEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openSheetCount = 0;

function subscribeToCount(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function changeCount(delta: number): void {
  openSheetCount += delta;
  for (const listener of listeners) listener();
}

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useLayoutEffect(() => {
    changeCount(1);
    return () => changeCount(-1);
  }, []);
}

/** A screen's scanners pause on it, whichever component opened the sheet. */
export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(subscribeToCount, () => openSheetCount > 0);
}
