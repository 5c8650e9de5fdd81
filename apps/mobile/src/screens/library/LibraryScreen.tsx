import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';

import { AddButton } from './AddButton';
import { Timeline } from './Timeline';
import { addNote, importFiles } from '../../actions/addItems';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { useIsShort } from '../../hooks/useIsShort';
import { useLibraryStore } from '../../stores/libraryStore';
import { space } from '../../theme/metrics';

const NONE_OF_KIND = {
  notes: 'No notes yet',
  pdfs: 'No PDFs yet',
  code: 'No code yet',
  other: 'No other files yet',
};

export function LibraryScreen(): ReactElement {
  const empty = useLibraryStore(({ items }) => items.length === 0);
  const filter = useLibraryStore((state) => state.filter);
  const setFilter = useLibraryStore((state) => state.setFilter);
  const isShort = useIsShort();
  return (
    <Screen>
      <View style={isShort && styles.inlineHeader}>
        <TabTitle>Library</TabTitle>
        {!empty && (
          <View style={isShort && styles.inlineChips}>
            <FilterChips value={filter} onChange={setFilter} />
          </View>
        )}
      </View>
      <View style={styles.content}>
        {empty ? <Welcome /> : <Shelf />}
        <AddButton />
      </View>
    </Screen>
  );
}

function Welcome(): ReactElement {
  return (
    <EmptyState
      aboveButton
      mood="welcoming"
      title="A cosy place for your words"
      text="Write in Markdown, text or LaTeX, or bring in any file. It all stays on this device."
    >
      <Button label="Create your first note" icon="edit" onPress={() => addNote('markdown')} />
      <Button label="Import a file" icon="import" variant="secondary" onPress={importFiles} />
    </EmptyState>
  );
}

function Shelf(): ReactElement {
  const { items, filter, setFilter } = useLibraryStore();
  const shown = useMemo(
    () => (filter === 'all' ? items : items.filter((item) => fileTypeOf(item).filter === filter)),
    [filter, items],
  );

  if (filter === 'all' || shown.length > 0) return <Timeline key={filter} items={shown} />;
  return (
    <EmptyState
      aboveButton
      mood="sniffing"
      title={NONE_OF_KIND[filter]}
      text="Tap + to write a note or bring in a file."
    >
      <Button label="Show everything" variant="secondary" onPress={() => setFilter('all')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  inlineHeader: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.sm },
  inlineChips: { flexShrink: 1 },
  content: { flex: 1 },
});
