import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COLUMN_WIDTH, space } from '../theme/metrics';

/** A screen's scrolling content, with side margins and a width that stays readable. */
export function Column({ children }: { readonly children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.md,
    paddingBottom: space.lg,
  },
});
