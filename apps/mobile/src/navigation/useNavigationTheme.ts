import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../hooks/useTheme';

export function useNavigationTheme(): Theme {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [colors, dark],
  );
}
