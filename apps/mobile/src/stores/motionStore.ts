import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';

/** Follows the system's reduce-motion setting, which Reanimated reads only at launch. */
export const useMotionStore = create(() => ({ reduced: false }));

export function connectMotionStore(): Unsubscribe {
  const mirror = (reduced: boolean): void => useMotionStore.setState({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(mirror);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', mirror);
  return () => subscription.remove();
}
