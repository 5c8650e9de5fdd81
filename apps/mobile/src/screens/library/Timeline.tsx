import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';

import { TimelineRow } from './TimelineRow';
import { Gliding, ListCell } from '../../components/ListCell';
import { useTabInSight } from '../../hooks/useTabInSight';
import { useTheme } from '../../hooks/useTheme';
import { useDialogStore } from '../../stores/dialogStore';
import { useLibraryStore } from '../../stores/libraryStore';
import { FLOATING_BUTTON_ROOM } from '../../theme/metrics';
import { BackupReminder } from '../backup/BackupReminder';

const GLIDE_WINDOW_MS = 1000;

const groupOf = (item: Item | undefined): number | 'pinned' | undefined =>
  item && (item.pinned ? 'pinned' : new Date(item.updatedAt).setHours(0, 0, 0, 0));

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
  const gliding = useGliding();
  useScrollToTop(list);
  useEffect(
    () =>
      useLibraryStore.subscribe((state, previous) => {
        if (state.scrollRequestCount === previous.scrollRequestCount) return;
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  return (
    <Gliding value={gliding}>
      <FlatList
        ref={list}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <TimelineRow item={item} headed={groupOf(item) !== groupOf(items[index - 1])} />
        )}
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
