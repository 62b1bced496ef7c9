import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { BarcodeScanner } from '@/platform/BarcodeScanner';

function CameraPreview() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="vignette" r="70%">
          <Stop offset="0" stopColor="#566059" />
          <Stop offset="1" stopColor="#202522" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#vignette)" />
    </Svg>
  );
}

/** Stands in for a camera on a computer without one. It reads nothing; scans come from the dev menu. */
export const drawnCamera: BarcodeScanner = {
  CameraPreview,
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};
