import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { ReadingBar } from './ReadingBar';
import { showItemMenu } from '../../actions/itemActions';
import { exportActions } from '../../components/document/documentActions';
import { DocumentSurface } from '../../components/document/DocumentSurface';
import { useDocumentController } from '../../components/document/useDocumentController';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Segmented } from '../../components/Segmented';
import { space } from '../../theme/metrics';

const MODES = [
  { value: 'source', label: 'Source' },
  { value: 'preview', label: 'Preview' },
] as const;

interface Props {
  readonly item: Item;
  readonly query?: string;
  onFailure?(reason: string): void;
}

export function DocumentViewer({ item, query, onFailure }: Props): ReactElement {
  const { controller, leave } = useDocumentController(true);
  const mode = useStore(controller.store, ({ layout }) => layout.mode);
  const failure = useStore(controller.store, (state) => state.failure);
  useLayoutEffect(() => {
    if (failure !== null) onFailure?.(failure);
  }, [failure, onFailure]);

  const showMore = (): void => showItemMenu(item, exportActions(controller, item));
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <ScreenHeader
          title={shownNameOf(item)}
          onBack={leave}
          right={<IconButton icon="more" label="More" onPress={showMore} />}
        />
        {fileTypeOf(item).preview && (
          <Segmented
            label="Mode"
            options={MODES}
            value={mode}
            onChange={controller.setMode}
            style={styles.modes}
          />
        )}
        <DocumentSurface controller={controller} editable={false} itemId={item.id} query={query} />
        <ReadingBar controller={controller} item={item} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  modes: { maxWidth: 420, marginHorizontal: space.md, marginBottom: space.sm },
});
