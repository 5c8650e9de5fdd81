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
import { useHasRail } from '../../hooks/useHasRail';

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
  const hasWideHeader = useHasRail();
  const mode = useStore(controller.store, ({ layout }) => layout.mode);
  const failure = useStore(controller.store, (state) => state.failure);
  useLayoutEffect(() => {
    if (failure !== null) onFailure?.(failure);
  }, [failure, onFailure]);

  const showMore = (): void => showItemMenu(item, exportActions(controller, item));
  const modes = fileTypeOf(item).preview && (
    <Segmented
      label="Mode"
      options={MODES}
      value={mode}
      onChange={controller.setMode}
      inline={hasWideHeader}
    />
  );
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <ScreenHeader
          title={shownNameOf(item)}
          onBack={leave}
          right={
            <>
              {hasWideHeader && modes}
              <IconButton icon="more" label="More" onPress={showMore} />
            </>
          }
        />
        {!hasWideHeader && modes}
        <DocumentSurface controller={controller} editable={false} itemId={item.id} query={query} />
        <ReadingBar controller={controller} item={item} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
