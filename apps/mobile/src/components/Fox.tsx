import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';
import { FOX_CANVAS, foxBackdrop, type FoxMood, foxParts, foxSvg } from '../theme/fox';

interface FoxProps {
  readonly mood: FoxMood;
  readonly size?: number;
  /** No blink and no wag. */
  readonly still?: boolean;
}

export function Fox({ mood, size = FOX_CANVAS, still = false }: FoxProps): ReactElement {
  const { colors, reduceMotion } = useTheme();
  const { tail, body, head, eyes } = foxParts(mood);
  const lively = !still && !reduceMotion;
  const draw = (drawing: string): ReactElement => (
    <SvgXml xml={foxSvg(drawing)} width={size} height={size} />
  );
  return (
    <View accessible role="img" aria-label={`A ${mood} fox`} style={{ width: size, height: size }}>
      {draw(foxBackdrop(colors.markdownTint))}
      <Animated.View style={[styles.layer, styles.tail, lively && motion.wag]}>
        {draw(tail)}
      </Animated.View>
      <View style={styles.layer}>{draw(body + head)}</View>
      <Animated.View style={[styles.layer, styles.eyes, lively && motion.blink]}>
        {draw(eyes)}
      </Animated.View>
    </View>
  );
}

const motion = css.create({
  wag: {
    animationName: css.keyframes({
      '0%': { transform: [{ rotate: '0deg' }] },
      '7%': { transform: [{ rotate: '-9deg' }] },
      '14%': { transform: [{ rotate: '4deg' }] },
      '21%': { transform: [{ rotate: '-7deg' }] },
      '30%': { transform: [{ rotate: '0deg' }] },
    }),
    animationDuration: 3600,
    animationTimingFunction: 'ease-in-out',
    animationIterationCount: 'infinite',
  },
  blink: {
    animationName: css.keyframes({
      '56%': { transform: [{ scaleY: 1 }] },
      '58%': { transform: [{ scaleY: 0.15 }] },
      '61%': { transform: [{ scaleY: 1 }] },
    }),
    animationDuration: 4300,
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  tail: { transformOrigin: '58% 82%' },
  eyes: { transformOrigin: '47% 44%' },
});
