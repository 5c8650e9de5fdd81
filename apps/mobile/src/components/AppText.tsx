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
  return (
    <Text
      {...props}
      style={[
        textStyles[variant],
        styles.text,
        centered && styles.centered,
        { color: colors[tone] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A right-to-left name keeps its reading order but lines up with its neighbours.
  text: { minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
