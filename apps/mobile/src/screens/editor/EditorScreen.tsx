import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { useSideBySide } from './useSideBySide';
import { DocumentSurface } from '../../components/document/DocumentSurface';
import { useDocumentController } from '../../components/document/useDocumentController';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactElement {
  const { itemId } = params;
  const { controller, leave } = useDocumentController(itemId !== undefined);
  const landscape = useSideBySide(controller);
  return (
    <Screen bleedBottom>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <EditorHeader
          controller={controller}
          itemId={itemId}
          landscape={landscape}
          onBack={leave}
        />
        <DocumentSurface {...params} controller={controller} editable />
        <EditorFooter controller={controller} itemId={itemId} landscape={landscape} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
