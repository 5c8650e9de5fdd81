import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { fileNameOf } from '@foxleaf/core/items/item';
import { type ToolbarButton, toolbars } from '@foxleaf/pages/built';

import type { DocumentController } from '../../components/document/DocumentController';
import { IconButton } from '../../components/IconButton';
import { importPicture } from '../../stores/importStore';
import { space } from '../../theme/metrics';

async function runCommand(
  controller: DocumentController,
  command: ToolbarButton['command'],
): Promise<void> {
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
      {(toolbars[language] ?? toolbars.code).map(({ command, label, icon }) => (
        <IconButton
          key={command}
          icon={icon}
          label={label}
          size={20}
          onPress={() => runCommand(controller, command)}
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
