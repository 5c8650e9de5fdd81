import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from '@foxleaf/core/items/fileTypes';

import { AppText } from './AppText';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

const TINTS = { success: 'code', danger: 'pdf', info: 'other', warning: 'text' } satisfies Record<
  string,
  Tint
>;

export type BadgeTone = keyof typeof TINTS | 'neutral';

interface BadgeProps {
  readonly label: string;
  readonly tone?: BadgeTone;
  /** Draws what goes before the label, in the badge's ink. */
  leading?(color: string): ReactNode;
}

export function Badge({ label, tone = 'neutral', leading }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const fill = tone === 'neutral' ? 'well' : (`${TINTS[tone]}Tint` as const);
  const ink = tone === 'neutral' ? 'softInk' : (`${TINTS[tone]}Ink` as const);
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {leading?.(colors[ink])}
      <AppText variant="badge" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.full,
  },
});
