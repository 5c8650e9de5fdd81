import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';
import { clockLabel, dayLabel } from '@foxleaf/core/text/dates';

import { ItemCard } from '../../components/ItemCard';
import { SectionLabel } from '../../components/SectionLabel';
import { useTheme } from '../../hooks/useTheme';
import { useSystemStore } from '../../stores/systemStore';
import { radius, space } from '../../theme/metrics';

const DOT = 8;
const RAIL = 2;
const INDENT = 20;

interface TimelineRowProps {
  readonly item: Item;
  /** The first of the pins, or of a day. */
  readonly headed: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  headed,
}: TimelineRowProps): ReactElement {
  const { colors } = useTheme();
  const today = useSystemStore((system) => system.today);
  return (
    <View style={styles.row}>
      <View style={[styles.rail, { backgroundColor: colors.line }]} />
      {headed && (
        <View style={styles.heading}>
          <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          <SectionLabel style={styles.label}>
            {item.pinned ? 'Pinned' : dayLabel(item.updatedAt, today)}
          </SectionLabel>
        </View>
      )}
      <View style={styles.card}>
        <ItemCard item={item} time={item.pinned ? undefined : clockLabel(item.updatedAt)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.md },
  // Shifted down, so that the line starts at the first dot.
  rail: {
    position: 'absolute',
    top: space.md,
    bottom: -space.md,
    left: (DOT - RAIL) / 2,
    width: RAIL,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: INDENT - DOT },
  dot: { width: DOT, height: DOT, borderRadius: radius.full },
  label: { flex: 1, paddingTop: space.sm },
  card: { paddingLeft: INDENT, paddingBottom: space.sm },
});
