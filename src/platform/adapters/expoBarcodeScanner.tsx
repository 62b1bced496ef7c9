import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeScanner, CameraPreviewProps } from '../BarcodeScanner';
import { toPermissionStatus } from './toPermissionStatus';

function CameraPreview({ formats, isTorchOn, onRead, onError }: CameraPreviewProps) {
  return (
    <CameraView
      // Android applies barcodeTypes only when the view mounts.
      key={formats.join()}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...formats] }}
      onBarcodeScanned={({ type, raw, data }) => {
        const format = formats.find((requestedFormat) => requestedFormat === type);
        // On Android, data is a display value and raw is the exact content.
        if (format) onRead({ format, data: raw ?? data });
      }}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const expoBarcodeScanner: BarcodeScanner = {
  CameraPreview,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
