import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';
import { dayLabel } from '@foxleaf/core/text/dates';

import { TimelineRow } from './TimelineRow';
import { Gliding, ListCell } from '../../components/ListCell';
import { useTabInSight } from '../../hooks/useTabInSight';
import { useTheme } from '../../hooks/useTheme';
import { useDialogStore } from '../../stores/dialogStore';
import { useSystemStore } from '../../stores/systemStore';
import { FLOATING_BUTTON_ROOM } from '../../theme/metrics';
import { BackupReminder } from '../backup/BackupReminder';

const GLIDE_WINDOW_MS = 1000;

/** Cards glide for what an item's menu does to them, and not as the list loads or scrolls. */
function useGliding(): boolean {
  const { reduceMotion } = useTheme();
  const inSight = useTabInSight('Library');
  const asking = useDialogStore(({ visible }) => visible) && inSight;
  const [gliding, setGliding] = useState(false);
  if (asking && !gliding) setGliding(true);
  if (!inSight && gliding) setGliding(false);

  useEffect(() => {
    if (asking || !gliding) return;
    const timer = setTimeout(() => setGliding(false), GLIDE_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [asking, gliding]);

  return gliding && !reduceMotion;
}

/**
 * A row works out its own heading from the row before, so nothing here passes over every item.
 * FlatList, unlike a recycling list, keeps its views in reading order and lets them glide.
 */
export function Timeline({ items }: { readonly items: readonly Item[] }): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  const today = useSystemStore((system) => system.today);
  const gliding = useGliding();
  useScrollToTop(list);

  const groupOf = (item: Item | undefined): string | undefined =>
    item && (item.pinned ? 'Pinned' : dayLabel(item.updatedAt, today));

  return (
    <Gliding value={gliding}>
      <FlatList
        ref={list}
        data={items}
        extraData={today}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const group = groupOf(item);
          return (
            <TimelineRow
              item={item}
              heading={group === groupOf(items[index - 1]) ? undefined : group}
            />
          );
        }}
        ListHeaderComponent={BackupReminder}
        CellRendererComponent={ListCell}
        windowSize={9}
        contentContainerStyle={styles.content}
      />
    </Gliding>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_ROOM },
});
