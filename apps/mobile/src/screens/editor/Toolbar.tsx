import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { fileNameOf } from '@foxleaf/core/items/item';
import type { CommandName } from '@foxleaf/pages/protocol/commands';

import { toolbarButtons } from './toolbarButtons';
import type { DocumentController } from '../../components/document/DocumentController';
import { IconButton } from '../../components/IconButton';
import { importPicture } from '../../stores/importStore';
import { space } from '../../theme/metrics';

async function press(controller: DocumentController, command: CommandName): Promise<void> {
  if (command === 'image') {
    const picture = await importPicture();
    if (picture) controller.tell('run', command, fileNameOf(picture));
  } else controller.tell('run', command);
  controller.focus();
}

interface Props {
  readonly controller: DocumentController;
  readonly language: string;
}

export const Toolbar = memo(function Toolbar({ controller, language }: Props): ReactElement {
  return (
    <ScrollView
      role="toolbar"
      aria-label="Formatting"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.buttons}
    >
      {toolbarButtons(language).map(({ command, label }) => (
        <IconButton
          key={command}
          icon={command}
          label={label}
          size={20}
          onPress={() => press(controller, command)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  toolbar: { flex: 1 },
  // The gap leaves a button half in view on common widths, which shows that there are more.
  buttons: { gap: 2, paddingHorizontal: 2, paddingVertical: space.xs },
});
