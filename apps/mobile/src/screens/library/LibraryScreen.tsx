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
import { useLibraryStore } from '../../stores/libraryStore';

const NONE_OF_KIND = {
  notes: 'No notes yet',
  pdfs: 'No PDFs yet',
  code: 'No code yet',
  other: 'No other files yet',
};

export function LibraryScreen(): ReactElement {
  const empty = useLibraryStore(({ items }) => items.length === 0);
  return (
    <Screen>
      <TabTitle>Library</TabTitle>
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

  return (
    <>
      <FilterChips value={filter} onChange={setFilter} />
      {filter !== 'all' && shown.length === 0 ? (
        <EmptyState
          aboveButton
          mood="sniffing"
          title={NONE_OF_KIND[filter]}
          text="Tap + to write a note or bring in a file."
        >
          <Button label="Show everything" variant="secondary" onPress={() => setFilter('all')} />
        </EmptyState>
      ) : (
        <Timeline key={filter} items={shown} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
