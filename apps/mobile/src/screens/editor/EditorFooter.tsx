import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';

import { Counts } from './Counts';
import { SaveChip } from './SaveChip';
import { Toolbar } from './Toolbar';
import { useIsHeaderHidden } from './useIsHeaderHidden';
import type { DocumentController } from '../../components/document/DocumentController';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../hooks/useTheme';
import { useItem } from '../../stores/libraryStore';

interface Props {
  readonly controller: DocumentController;
  readonly itemId: string | undefined;
  /** Height is scarce, so the counts join the toolbar's row. */
  readonly landscape: boolean;
}

export function EditorFooter({ controller, itemId, landscape }: Props): ReactElement | null {
  const { colors } = useTheme();
  const item = useItem(itemId);
  const mode = useStore(controller.store, ({ layout }) => layout.mode);
  const keyboardUp = useKeyboardState(({ isVisible }) => isVisible);
  const { bottom } = useSafeAreaInsets();
  const isHeaderHidden = useIsHeaderHidden(controller.store);
  if (!item) return null;

  const counts = <Counts store={controller.store} />;
  const clearOfHomeBar = { paddingBottom: keyboardUp ? 0 : bottom };
  // The counts continue the pane above them.
  const paneColour = { backgroundColor: mode === 'source' ? colors.page : colors.card };
  const topBorder = [styles.topBorder, { borderColor: colors.line }];

  if (mode === 'preview') return <View style={[topBorder, clearOfHomeBar]}>{counts}</View>;
  return (
    <View style={clearOfHomeBar}>
      {!landscape && <View style={paneColour}>{counts}</View>}
      <View style={[styles.bar, topBorder]}>
        <Toolbar controller={controller} language={fileTypeOf(item).language ?? 'plain'} />
        {landscape && counts}
        {isHeaderHidden && <SaveChip itemId={item.id} />}
        {keyboardUp && (
          <IconButton
            icon="down"
            label="Hide keyboard"
            tone="accent"
            onPress={() => {
              controller.blur();
              void KeyboardController.dismiss();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  topBorder: { borderTopWidth: 1 },
});
