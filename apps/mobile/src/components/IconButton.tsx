import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import type { Palette } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { radius } from '../theme/metrics';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly tone?: keyof Palette;
  readonly size?: number;
  readonly disabled?: boolean;
  onPress(): unknown;
}

export function IconButton({
  icon,
  label,
  tone = 'softInk',
  size = 22,
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={colors[tone]} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
