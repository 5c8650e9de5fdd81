import { useMemo } from 'react';

import { useSettingsStore } from '../stores/settingsStore';
import { useSystemStore } from '../stores/systemStore';
import { type Palette, palettes } from '../theme/colors';

interface Theme {
  readonly colors: Palette;
  readonly dark: boolean;
  readonly reduceMotion: boolean;
}

export function useTheme(): Theme {
  const choice = useSettingsStore(({ settings }) => settings.theme);
  const reduceMotion = useSystemStore((system) => system.reduceMotion);
  const dark = useSystemStore((system) => (choice === 'system' ? system.dark : choice === 'dark'));
  return useMemo(
    () => ({ colors: dark ? palettes.dark : palettes.light, dark, reduceMotion }),
    [dark, reduceMotion],
  );
}
