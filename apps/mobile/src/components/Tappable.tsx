import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { TARGET } from '../theme/metrics';

interface TappableProps extends Omit<PressableProps, 'style'> {
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless told otherwise, thumb-sized, dimmed when pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
