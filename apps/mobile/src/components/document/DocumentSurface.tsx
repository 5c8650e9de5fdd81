import { type ReactElement, useEffect, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { DocumentController } from './DocumentController';
import { FindBar } from './FindBar';
import { OutlineSheet } from './OutlineSheet';
import { useOverlayFocus } from './useOverlayFocus';
import { useLasting } from '../../hooks/useLasting';
import { useTheme } from '../../hooks/useTheme';
import type { ItemParams } from '../../navigation/routes';
import { useSaveState } from '../../stores/draftStore';
import { useItem } from '../../stores/libraryStore';
import { services } from '../../stores/services';
import { useSettingsStore } from '../../stores/settingsStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { PageHost } from '../page/PageHost';

/** An opening that takes less than this shows no loader, which would only flicker. */
const NOTICEABLE_MS = 300;

interface Props extends ItemParams {
  readonly controller: DocumentController;
  readonly editable: boolean;
}

/** The document page with its find bar and outline. Without an item it only keeps the page warm. */
export function DocumentSurface({
  controller,
  editable,
  itemId,
  query,
  fresh,
}: Props): ReactElement {
  const { colors, dark, reduceMotion } = useTheme();
  const fontSize = useSettingsStore(({ settings }) => settings.fontSize);
  const failure = useStore(controller.store, (state) => state.failure);
  const finding = useStore(controller.store, (state) => state.finding && state.shown);
  const opening = useStore(controller.store, ({ shown }) => itemId !== undefined && !shown);
  const slow = useLasting(opening, NOTICEABLE_MS);
  const readOnlyItem = useItem(editable ? undefined : itemId);
  const hasUnsavedText = useSaveState(readOnlyItem?.id) === 'error';
  const isEmpty = readOnlyItem?.sizeBytes === 0 && !hasUnsavedText;
  const [tries, openAgain] = useReducer((count: number) => count + 1, 1);

  useLayoutEffect(
    () => controller.setLook({ colors, dark, fontSize, reduceMotion }),
    [controller, colors, dark, fontSize, reduceMotion],
  );
  useLayoutEffect(() => {
    if (itemId !== undefined) return controller.open({ itemId, editable, query, fresh });
  }, [controller, itemId, editable, query, fresh, tries]);
  useEffect(
    () => services().library.subscribe(({ type }) => type === 'replaced' && openAgain()),
    [],
  );
  useOverlayFocus(controller);

  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.page }];
  return (
    <>
      {finding && <FindBar controller={controller} editable={editable} />}
      <View style={styles.surface}>
        <PageHost
          name="document"
          title="Document"
          host={controller.host}
          onReady={controller.attach}
          onGone={controller.detach}
        />
        {(failure !== null || slow) && (
          <View style={coverStyle}>
            {failure === null ? (
              <Loading label="Opening…" />
            ) : (
              <EmptyState mood="puzzled" title="Can't open this file" text={failure}>
                <Button label="Try again" icon="retry" onPress={openAgain} />
              </EmptyState>
            )}
          </View>
        )}
        {isEmpty && (
          <View style={coverStyle}>
            <EmptyState
              mood="sniffing"
              title="This file is empty"
              text="Tap Edit to write in it."
            />
          </View>
        )}
      </View>
      <OutlineSheet controller={controller} />
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
