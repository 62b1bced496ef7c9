import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** True on phones where decoration and spacing must shrink to keep the main action in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
