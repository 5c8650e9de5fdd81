import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { Palette } from '../theme/colors';
import { textStyles, type TextVariant } from '../theme/type';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: keyof Palette;
  readonly centered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  centered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const alignment = centered ? styles.centered : styles.leading;
  return (
    <Text {...props} style={[textStyles[variant], alignment, { color: colors[tone] }, style]} />
  );
}

const styles = StyleSheet.create({
  // A right-to-left name keeps its reading order but lines up with its neighbours.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
