import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { OutlineEntry } from '@foxleaf/pages/protocol/document';

import type { DocumentController } from './DocumentController';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

export function OutlineSheet({
  controller,
}: {
  readonly controller: DocumentController;
}): ReactElement {
  const visible = useStore(controller.store, (state) => state.outlining);
  const outline = useStore(controller.store, (state) => state.outline);
  const topLevel = outline.reduce((top, { level }) => Math.min(top, level), Infinity);
  const close = (): void => controller.store.setState({ outlining: false });

  const entry = ({ level, title, position }: OutlineEntry): ReactElement => (
    <Tappable
      style={styles.entry}
      onPress={() => {
        close();
        controller.tell('jumpTo', position);
      }}
    >
      <AppText
        variant={level === topLevel ? 'cardTitle' : 'body'}
        numberOfLines={2}
        style={{ marginLeft: (level - topLevel) * space.md }}
      >
        {title || 'Untitled section'}
      </AppText>
    </Tappable>
  );

  return (
    <Sheet visible={visible} title="Outline" list onClose={close}>
      {outline.length > 0 ? (
        <FlatList data={outline} initialNumToRender={20} renderItem={({ item }) => entry(item)} />
      ) : (
        <EmptyState
          mood="sniffing"
          title="No headings"
          text="A document's headings are listed here, to jump between."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { justifyContent: 'center', paddingHorizontal: 20, paddingVertical: space.sm },
});
