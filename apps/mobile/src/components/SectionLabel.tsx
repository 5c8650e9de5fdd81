import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { AppText } from './AppText';
import { space } from '../theme/metrics';

interface SectionLabelProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      tone="softInk"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.md, paddingBottom: space.sm },
});
