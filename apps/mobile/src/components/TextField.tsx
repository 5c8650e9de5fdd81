import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../theme/icons';
import { radius, space, TARGET } from '../theme/metrics';
import { fonts } from '../theme/type';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly ref?: Ref<TextInput>;
  /** The accessible name. It is not drawn. */
  readonly label: string;
  readonly icon?: IconName;
  /** Inside the box, after the text. */
  readonly trailing?: ReactNode;
  readonly error?: string | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused ? colors.accent : colors.line;
  return (
    <View style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : calmEdge },
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.softInk}
          cursorColor={colors.accent}
          // Android paints a selection in this very colour, and iOS the cursor.
          selectionColor={Platform.OS === 'android' ? colors.selection : colors.accent}
          selectionHandleColor={colors.accent}
          disableFullscreenUI
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.ink }]}
        />
        {trailing}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    paddingRight: space.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { marginTop: space.xs },
});
