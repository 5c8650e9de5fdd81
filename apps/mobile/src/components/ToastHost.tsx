import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useHasRail } from '../hooks/useHasRail';
import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import { dismissToast, useToastStore } from '../stores/toastStore';
import { palettes } from '../theme/colors';
import { radius, space } from '../theme/metrics';

const BASE_MS = 3000;
const MS_PER_CHARACTER = 50;
/** Clears a tab bar with the floating button, and the editor's footer with its toolbar. */
const ABOVE_BARS = 144;
const ICON_TONES = { info: 'accent', success: 'success', error: 'danger' } as const;

export function ToastHost(): ReactElement | null {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const lift = useHasRail() ? ABOVE_BARS / 2 : ABOVE_BARS;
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
  // In the other theme's colours, to stand out from the cards under it.
  const inverse = dark ? palettes.light : palettes.dark;
  const surface = { backgroundColor: inverse.well, boxShadow: `0 6px 20px ${colors.shadow}` };
  return (
    <KeyboardStickyView style={[styles.dock, { bottom: insets.bottom + lift }]}>
      <Animated.View style={[styles.frame, rise]}>
        <View accessible role="alert" style={[styles.toast, surface]}>
          <Icon name={latest.tone} color={inverse[ICON_TONES[latest.tone]]} />
          <AppText style={[styles.message, { color: inverse.ink }]}>{latest.message}</AppText>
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
  // Without this limit, Yoga lets a wrapped message overflow the dock by the icon's width.
  frame: { maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.dialog,
  },
  message: { flexShrink: 1 },
});
