import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface InertProps {
  readonly when: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Puts what is covered or out of sight beyond touches, the Tab key and screen readers. */
export function Inert({ when, style, children }: InertProps): ReactElement {
  return (
    <View
      aria-hidden={when}
      inert={when}
      collapsable={false}
      style={[style ?? styles.fill, when && styles.untouchable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
