import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const STARTS_AFTER = 16;
const TURNS_AFTER = 56;
/** A flick counts for as far as it would carry in this time. */
const FLICK_SECONDS = 0.1;

/**
 * Goes to the page next to the one that the touch began on. The native view may page by itself
 * during the same swipe, and counting from there would skip a page.
 */
export function usePageSwipe(
  page: number,
  enabled: boolean,
  turnTo: (index: number) => void,
): PanGesture {
  const beganOn = useSharedValue(page);
  return Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .runOnJS(true)
    .onBegin(() => beganOn.set(page))
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (completed) turnTo(beganOn.get() - (Math.abs(reach) < TURNS_AFTER ? 0 : Math.sign(reach)));
    });
}
