import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTheme } from '../../hooks/useTheme';
import { putLayer, removeLayer } from '../../stores/overlayStore';

interface OverlayProps {
  readonly label: string;
  /** False while it plays its exit. */
  readonly active: boolean;
  readonly progress: SharedValue<number>;
  /** A field inside keeps the keyboard, and a stray tap outside does not discard its text. */
  readonly hasField?: boolean;
  readonly children: ReactNode;
  onClose(): void;
}

/** Sends its children to the `OverlayHost`, over a scrim. They do not see the caller's contexts. */
export function Overlay(props: OverlayProps): null {
  const id = useId();
  useLayoutEffect(
    () => putLayer({ id, active: props.active, content: <Scrim {...props} /> }),
    [id, props],
  );
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return null;
}

function Scrim({
  label,
  active,
  progress,
  hasField,
  children,
  onClose,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const frame = useRef<View>(null);
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useHardwareBack(active, onClose);

  useEffect(() => {
    if (hasField || !active) return;
    void KeyboardController.dismiss();
    frame.current?.focus();
  }, [active, hasField]);

  return (
    <View
      ref={frame}
      role="dialog"
      aria-modal={active}
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      onKeyDownCapture={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
      style={styles.frame}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]} />
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        {!hasField && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  aboveKeyboard: { flex: 1 },
});
