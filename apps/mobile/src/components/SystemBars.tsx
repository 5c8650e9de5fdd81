import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { useSettingsStore } from '../stores/settingsStore';

/** Carries the theme to what the system draws: its bars, keyboard, pickers and the window behind. */
export function SystemBars(): ReactElement {
  const { colors, dark } = useTheme();
  const choice = useSettingsStore(({ settings }) => settings.theme);

  useEffect(() => {
    // A browser has no such call.
    Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  const glyphs = dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={glyphs} />
      <NavigationBar style={glyphs} />
    </>
  );
}
