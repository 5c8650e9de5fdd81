import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { totalBytes } from '@foxleaf/core/backup/job';
import type { Item } from '@foxleaf/core/items/item';
import { numberLabel, sizeLabel } from '@foxleaf/core/text/labels';

import { AppText } from '../../components/AppText';
import { KindTile } from '../../components/KindTile';
import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

export function FigureTiles({ items }: { readonly items: readonly Item[] }): ReactElement {
  const { colors } = useTheme();
  const sideways = useIsShort();
  const files = items.filter(({ kind }) => kind === 'imported').length;
  const notes = items.length - files;
  const figures = [
    [numberLabel(notes), notes === 1 ? 'note' : 'notes', { emblem: 'markdown', tint: 'markdown' }],
    [numberLabel(files), files === 1 ? 'file' : 'files', { emblem: 'other', tint: 'other' }],
    [sizeLabel(totalBytes(items)), 'in all', { emblem: 'archive', tint: 'code' }],
  ] as const;
  return (
    <View style={styles.tiles}>
      {figures.map(([figure, unit, type]) => (
        <View
          key={type.emblem}
          accessible
          style={[styles.tile, sideways && styles.flat, { backgroundColor: colors.card }]}
        >
          <KindTile type={type} size={36} />
          <View>
            <AppText variant="title">{figure}</AppText>
            <AppText variant="excerpt" tone="softInk">
              {unit}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the tiles wrap.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: 84, gap: 12, padding: 14, borderRadius: radius.card },
  flat: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
});
