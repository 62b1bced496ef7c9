import type { ComponentType } from 'react';

import type { BarcodeFormat, BarcodeRead } from '@/domain/barcode';

import type { PermissionStatus } from './PermissionStatus';

export interface CameraPreviewProps {
  formats: readonly BarcodeFormat[];
  isTorchOn: boolean;
  /** Fires on nearly every frame while a code is in view. */
  onRead: (read: BarcodeRead) => void;
  onError: (error: Error) => void;
}

export interface BarcodeScanner {
  /** Fills its parent. On Android, mounting or unmounting one preview stops every other. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
