import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';

interface ScreenProps {
  /** The content reaches the bottom edge, and keeps clear of the home bar by itself. */
  readonly bleedBottom?: boolean;
  readonly children?: ReactNode;
}

/** The page colour inside the safe area. An edge that a bar or column covers has no inset. */
export function Screen({ bleedBottom = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bleedBottom ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, padding, { backgroundColor: colors.page }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
