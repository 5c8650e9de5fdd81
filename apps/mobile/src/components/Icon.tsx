import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { type IconName, icons } from '../theme/icons';

interface IconProps {
  readonly name: IconName;
  readonly color?: string;
  readonly size?: number;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden style={[styles.icon, name === 'backslash' && styles.mirrored]}>
      <Glyph color={color ?? colors.softInk} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
  // lucide draws only a forward slash.
  mirrored: { transform: [{ scaleX: -1 }] },
});
