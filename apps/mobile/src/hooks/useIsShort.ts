import { useWindowDimensions } from 'react-native';

import { useIsWide } from './useIsWide';

const SHORT_BELOW = 480;
/** A narrower window, such as half of a split screen, has no room for side-by-side layouts. */
const MIN_LANDSCAPE_WIDTH = 560;

/** True on a phone held sideways, where height is scarce and width is not. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsWide() && height < SHORT_BELOW && width >= MIN_LANDSCAPE_WIDTH;
}
