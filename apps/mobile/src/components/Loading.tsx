import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { AppText } from './AppText';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

const DOT_DELAYS_MS = [0, 140, 280];

/** Fills its parent with three hopping dots. */
export function Loading({ label = 'Loading…' }: { readonly label?: string }): ReactElement {
  const { colors, reduceMotion } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loading}>
      <View style={styles.dots}>
        {DOT_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[
              styles.dot,
              { backgroundColor: colors.button },
              !reduceMotion && { ...motion.hop, animationDelay },
            ]}
          />
        ))}
      </View>
      <AppText variant="excerpt" tone="softInk" centered>
        {label}
      </AppText>
    </View>
  );
}

const motion = css.create({
  hop: {
    animationName: css.keyframes({
      '0%': { transform: [{ translateY: 0 }] },
      '25%': { transform: [{ translateY: -8 }] },
      '50%': { transform: [{ translateY: 0 }] },
    }),
    animationDuration: 1000,
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  dots: { flexDirection: 'row', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
