import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../theme/icons';
import { radius, space } from '../theme/metrics';

const LOOKS = {
  primary: { fill: 'button', edge: 'button', ink: 'onButton' },
  secondary: { fill: 'card', edge: 'line', ink: 'ink' },
  danger: { fill: 'danger', edge: 'danger', ink: 'card' },
  plain: { fill: null, edge: null, ink: 'accent' },
} as const;

interface ButtonProps {
  readonly label: string;
  /** For screen readers, when the label alone does not say enough. */
  readonly accessibleName?: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof LOOKS;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

export function Button({
  label,
  accessibleName = label,
  icon,
  variant = 'primary',
  disabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, edge, ink } = LOOKS[variant];
  const surface = fill && [
    styles.filled,
    { backgroundColor: colors[fill], borderColor: colors[edge] },
  ];
  return (
    <Tappable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, surface, style]}
    >
      {icon && <Icon name={icon} color={colors[ink]} size={18} />}
      <AppText variant="cardTitle" tone={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
  },
  filled: { minHeight: 50, paddingHorizontal: space.md, borderWidth: 1 },
  label: { flexShrink: 1 },
});
