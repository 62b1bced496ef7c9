import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildQrPath } from '@/ui/buildQrPath';
import { RADIUS, SCREEN_MARGIN } from '@/ui/tokens';

import { useWakeLock } from '../useWakeLock';

const MAXIMUM_SIZE = 420;

/** Black on white in both themes. The screen stays on while it is shown. Its testID exposes text to tests. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { width, height } = useWindowDimensions();
  const { path, sideLength } = useMemo(() => buildQrPath(text), [text]);
  const size = Math.min(width - 2 * SCREEN_MARGIN, height / 2, MAXIMUM_SIZE);
  useWakeLock();
  return (
    <View accessible role="img" aria-label={label} testID={text} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.medium, backgroundColor: 'white' },
});
