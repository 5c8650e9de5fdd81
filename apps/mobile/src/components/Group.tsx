import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme/metrics';

/** An inset card with a hairline between its children. */
export function Group({ children }: { readonly children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.card }]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && [styles.divided, { borderColor: colors.line }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.card },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
