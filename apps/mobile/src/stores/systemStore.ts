import dayjs from 'dayjs';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';

const DATE_CHECK_MS = 60_000;

interface SystemState {
  readonly dark: boolean;
  readonly reduceMotion: boolean;
  /** When the present day began. */
  readonly today: number;
}

function readSystem(): Omit<SystemState, 'reduceMotion'> {
  return { dark: Appearance.getColorScheme() === 'dark', today: dayjs().startOf('day').valueOf() };
}

export const useSystemStore = create<SystemState>(() => ({ ...readSystem(), reduceMotion: false }));

export function connectSystemStore(): Unsubscribe {
  const mirror = (): void => useSystemStore.setState(readSystem());
  // Reanimated reads this setting only at launch.
  const mirrorMotion = (reduceMotion: boolean): void => useSystemStore.setState({ reduceMotion });
  mirror();
  void AccessibilityInfo.isReduceMotionEnabled().then(mirrorMotion);

  const clock = setInterval(mirror, DATE_CHECK_MS);
  const subscriptions = [
    Appearance.addChangeListener(mirror),
    AppState.addEventListener('change', mirror),
    AccessibilityInfo.addEventListener('reduceMotionChanged', mirrorMotion),
  ];
  return () => {
    clearInterval(clock);
    for (const subscription of subscriptions) subscription.remove();
  };
}
