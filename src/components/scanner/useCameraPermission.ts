import { useEffect, useRef, useState } from 'react';

import type { PermissionStatus } from '@/platform/PermissionStatus';

import { useDependencies } from '../contexts';
import { useIsAppActive } from '../useIsAppActive';

/** Prompts once per mount, and checks again when the app returns from the system settings. Null until known. */
export function useCameraPermission(onError: (error: Error) => void): PermissionStatus | null {
  const { barcodeScanner } = useDependencies();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function resolvePermission() {
      const status = await barcodeScanner.getPermission();
      if (status !== 'requestable' || hasPromptedRef.current) return status;
      hasPromptedRef.current = true;
      return barcodeScanner.requestPermission();
    }
    if (isAppActive) resolvePermission().then(setPermission, onError);
  }, [barcodeScanner, isAppActive, onError]);

  return permission;
}
