import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { type Item, shownNameOf } from '@foxleaf/core/items/item';
import { modifiedLabel } from '@foxleaf/core/text/dates';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { AppText } from './AppText';
import { KindTile } from './KindTile';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import { openItem } from '../navigation/navigate';
import { radius, space } from '../theme/metrics';

interface ItemCardProps {
  readonly item: Item;
  /** In place of the plain name: strings and nested `Text`. */
  readonly title?: ReactNode;
  /** In place of a note's excerpt: strings and nested `Text`. Null leaves it out. */
  readonly body?: ReactNode;
  /** In place of `Markdown · 238 words`. */
  readonly meta?: string;
  onPress?(): void;
}

export function ItemCard({ item, title, body, meta, onPress }: ItemCardProps): ReactElement {
  const { colors } = useTheme();
  const type = fileTypeOf(item);
  return (
    <Tappable
      onPress={onPress ?? (() => openItem(item))}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <KindTile type={type} />
      <View style={styles.words}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {title ?? shownNameOf(item)}
        </AppText>
        {body ? (
          <AppText variant="excerpt" tone="softInk">
            {body}
          </AppText>
        ) : null}
        <AppText variant="meta" tone="softInk">
          {meta ?? `${type.label} · ${sizeLabel(item.sizeBytes)}`}
        </AppText>
      </View>
      <AppText variant="meta" tone="softInk">
        {modifiedLabel(item.updatedAt)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: radius.card },
  words: { flex: 1, gap: space.xs },
});
