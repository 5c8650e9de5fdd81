import { useKeyboardState } from 'react-native-keyboard-controller';

/** The soft keyboard's height, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
