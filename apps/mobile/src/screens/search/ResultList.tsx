import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';
import type { Hit } from '@foxleaf/core/search/searchIndex';

import { ContentHit } from './ContentHit';
import { MarkedName } from './Mark';
import { ItemCard } from '../../components/ItemCard';
import { ListCell } from '../../components/ListCell';
import { SectionLabel } from '../../components/SectionLabel';
import { space } from '../../theme/metrics';

export type ResultRow =
  | { readonly type: 'heading'; readonly label: string }
  | { readonly type: 'recent'; readonly item: Item }
  | { readonly type: 'name' | 'content'; readonly hit: Hit };

function keyOf(row: ResultRow): string {
  if (row.type === 'heading') return row.label;
  return `${row.type} ${row.type === 'recent' ? row.item.id : row.hit.item.id}`;
}

/** A running search publishes new rows again and again, but the hits in them stay the same. */
const HitCard = memo(function HitCard({
  type,
  hit,
}: Extract<ResultRow, { hit: Hit }>): ReactElement {
  if (type === 'content') return <ContentHit hit={hit} />;
  return <ItemCard item={hit.item} title={<MarkedName hit={hit} />} body={null} />;
});

function drawRow({ item: row }: { item: ResultRow }): ReactElement {
  if (row.type === 'heading')
    return <SectionLabel style={styles.heading}>{row.label}</SectionLabel>;
  return (
    <View style={styles.card}>
      {row.type === 'recent' ? <ItemCard item={row.item} /> : <HitCard {...row} />}
    </View>
  );
}

export function ResultList({ rows }: { readonly rows: readonly ResultRow[] }): ReactElement {
  return (
    <FlatList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={keyOf}
      renderItem={drawRow}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.sm },
  heading: { paddingTop: space.sm },
  card: { paddingBottom: space.sm },
});
