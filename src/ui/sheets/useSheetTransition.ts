import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  PanResponder,
  Platform,
  useWindowDimensions,
} from 'react-native';

import { TRANSITION_DURATION_MS } from '../tokens';

const DISMISS_DRAG_DISTANCE = 80;

/** iOS refuses to present a modal in the frame in which a sibling modal is dismissed. */
const PRESENTATION_DELAY_MS = Platform.OS === 'ios' ? 40 : 0;

/** Slides a sheet in on mount, and calls onDismiss when its header is dragged down. */
export function useSheetTransition(onDismiss: () => void) {
  const { height } = useWindowDimensions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const [translateY] = useState(() => new Animated.Value(height));
  const [isPresented, setIsPresented] = useState(false);

  function animateOffset(toValue: number, onEnd?: () => void) {
    const duration = isMotionReduced ? 0 : TRANSITION_DURATION_MS;
    Animated.timing(translateY, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(onEnd);
  }

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy }) => (dy > DISMISS_DRAG_DISTANCE ? onDismiss() : animateOffset(0)),
    onPanResponderTerminate: () => animateOffset(0),
  });

  return {
    isPresented,
    translateY,
    backdropOpacity: translateY.interpolate({ inputRange: [0, height], outputRange: [1, 0] }),
    panHandlers,
    slideIn: () => animateOffset(0),
    slideOut: (onEnd: () => void) => animateOffset(height, () => onEnd()),
  };
}
