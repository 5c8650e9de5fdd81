import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useMotionStore } from '../stores/motionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { type Palette, palettes } from '../theme/colors';

interface Theme {
  readonly colors: Palette;
  readonly dark: boolean;
  readonly reduceMotion: boolean;
}

export function useTheme(): Theme {
  const system = useColorScheme();
  const choice = useSettingsStore(({ settings }) => settings.theme);
  const reduceMotion = useMotionStore(({ reduced }) => reduced);
  const dark = (choice === 'system' ? system : choice) === 'dark';
  return useMemo(
    () => ({ colors: dark ? palettes.dark : palettes.light, dark, reduceMotion }),
    [dark, reduceMotion],
  );
}
