import { useWindowDimensions } from 'react-native';

import { useIsWide } from './useIsWide';

const SHORT_BELOW = 480;

/** True on a phone held sideways, where height is scarce and width is not. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsWide() && height < SHORT_BELOW && width > height;
}
