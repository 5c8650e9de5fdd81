import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { shownNameOf } from '@foxleaf/core/items/item';
import type { Hit } from '@foxleaf/core/search/searchIndex';
import { endOf } from '@foxleaf/core/text/excerpt';
import { findMatches } from '@foxleaf/core/text/fold';

import { useTheme } from '../../hooks/useTheme';

/** Highlights part of the text that it is nested in. */
export function Mark({ children }: { readonly children: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      testID="mark"
      style={[styles.mark, { backgroundColor: colors.mark, color: colors.onMark }]}
    >
      {children}
    </Text>
  );
}

/** About what a card's title holds. A later hit costs the name its start. */
const SHOWN_LENGTH = 44;

export function MarkedName({ hit }: { readonly hit: Hit }): ReactNode {
  const name = shownNameOf(hit.item);
  const parts: ReactNode[] = [];
  let end = 0;
  for (const { from, to } of findMatches(name, hit.query)) {
    const gap = name.slice(end, from);
    const outOfSight = end === 0 && to > SHOWN_LENGTH;
    parts.push(
      outOfSight ? endOf(gap, SHOWN_LENGTH / 4) : gap,
      <Mark key={from}>{name.slice(from, to)}</Mark>,
    );
    end = to;
  }
  return [...parts, name.slice(end)];
}

const styles = StyleSheet.create({
  mark: { borderRadius: 3 },
});
