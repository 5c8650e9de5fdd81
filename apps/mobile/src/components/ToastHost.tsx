import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import { dismissToast, useToastStore } from '../stores/toastStore';
import { radius, space } from '../theme/metrics';

const BASE_MS = 3000;
const MS_PER_CHARACTER = 50;
/** Clears a tab bar with the floating button, and the editor's footer with its toolbar. */
const ABOVE_BARS = 144;
const ICON_TONES = { info: 'accent', success: 'success', error: 'danger' } as const;

export function ToastHost(): ReactElement | null {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { latest, visible } = useToastStore();
  const { mounted, progress } = usePresence(visible);
  const rise = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * space.md }],
  }));

  useEffect(() => {
    if (!latest || !visible) return;
    AccessibilityInfo.announceForAccessibility(latest.message);
    const timer = setTimeout(dismissToast, BASE_MS + latest.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [latest, visible]);

  if (!mounted || !latest) return null;
  const surface = {
    backgroundColor: dark ? colors.well : colors.card,
    borderColor: colors.line,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <KeyboardStickyView style={[styles.dock, { bottom: insets.bottom + ABOVE_BARS }]}>
      <Animated.View style={rise}>
        <View accessible role="alert" style={[styles.toast, surface]}>
          <Icon name={latest.tone} color={colors[ICON_TONES[latest.tone]]} />
          <AppText style={styles.message}>{latest.message}</AppText>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.dialog,
  },
  message: { flexShrink: 1 },
});
