import { useEffect, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from './useTheme';

const ARRIVE = { duration: 220, easing: Easing.out(Easing.cubic) };
const LEAVE = { duration: 130, easing: Easing.in(Easing.quad) };

interface Presence {
  /** Stays true until the exit has played. */
  readonly mounted: boolean;
  /** From 0, away, to 1, in place. */
  readonly progress: SharedValue<number>;
}

export function usePresence(visible: boolean): Presence {
  const { reduceMotion } = useTheme();
  const [lingering, setLingering] = useState(visible);
  const progress = useSharedValue(reduceMotion && visible ? 1 : 0);
  if (visible && !lingering) setLingering(true);

  useEffect(() => {
    if (reduceMotion) progress.set(visible ? 1 : 0);
    else if (visible) progress.set(withTiming(1, ARRIVE));
    else if (lingering) {
      progress.set(
        withTiming(0, LEAVE, (finished) => {
          if (finished) scheduleOnRN(setLingering, false);
        }),
      );
    }
  }, [lingering, progress, reduceMotion, visible]);

  return { mounted: visible || (lingering && !reduceMotion), progress };
}
