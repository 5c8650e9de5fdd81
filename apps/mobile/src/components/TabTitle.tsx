import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { useIsShort } from '../hooks/useIsShort';
import { space } from '../theme/metrics';

export function TabTitle({ children }: { readonly children: string }): ReactElement {
  const short = useIsShort();
  return (
    <AppText
      role="heading"
      variant={short ? 'title' : 'tabTitle'}
      maxFontSizeMultiplier={1.5}
      style={[styles.title, short && styles.short]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xs },
  short: { paddingTop: space.sm, paddingBottom: 0 },
});
