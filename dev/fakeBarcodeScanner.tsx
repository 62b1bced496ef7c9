import { useEffect } from 'react';

import type { BarcodeFormat } from '@/domain/barcode';
import type { BarcodeScanner, CameraPreviewProps } from '@/platform/BarcodeScanner';
import type { PermissionStatus } from '@/platform/PermissionStatus';

/** A real camera reports a code on several consecutive frames. */
const FRAMES_PER_SCAN = 3;

export type FakeBarcodeScanner = ReturnType<typeof createFakeBarcodeScanner>;

/** A scanner that accepts simulated reads, in addition to those of realScanner when one is given. */
export function createFakeBarcodeScanner(realScanner?: BarcodeScanner) {
  const mountedPreviews = new Set<CameraPreviewProps>();
  let simulatedPermission: PermissionStatus | undefined;

  function CameraPreview(props: CameraPreviewProps) {
    useEffect(() => {
      mountedPreviews.add(props);
      return () => void mountedPreviews.delete(props);
    }, [props]);
    return realScanner && <realScanner.CameraPreview {...props} />;
  }

  /** Android cannot run two cameras at once. */
  function getOnlyPreview(): CameraPreviewProps {
    const [preview] = mountedPreviews;
    if (!preview || mountedPreviews.size > 1)
      throw new Error(`Expected one mounted camera: previewCount=${mountedPreviews.size}`);
    return preview;
  }

  return {
    CameraPreview,
    getPermission: async () => simulatedPermission ?? (await realScanner?.getPermission()) ?? 'granted',
    requestPermission: async () =>
      simulatedPermission ?? (await realScanner?.requestPermission()) ?? 'granted',
    setPermission(permission: PermissionStatus) {
      simulatedPermission = permission;
    },
    /** Like the native scanner, it reports only a requested format. */
    simulateScan(data: string, format: BarcodeFormat = 'ean13') {
      const { formats, onRead } = getOnlyPreview();
      if (!formats.includes(format)) return;
      for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex += 1) onRead({ data, format });
    },
    simulateFailure(message: string) {
      getOnlyPreview().onError(new Error(message));
    },
  };
}
