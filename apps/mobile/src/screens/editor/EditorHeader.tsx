import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { offers } from '@foxleaf/core/items/fileTypes';

import { SaveChip } from './SaveChip';
import { TitleField } from './TitleField';
import { showItemMenu } from '../../actions/itemActions';
import { exportActions, wayfindingActions } from '../../components/document/documentActions';
import type { DocumentController } from '../../components/document/DocumentController';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Segmented } from '../../components/Segmented';
import { useItem } from '../../stores/libraryStore';
import { space } from '../../theme/metrics';

const MODES = [
  { value: 'source', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
  { value: 'split', label: 'Split' },
] as const;

interface Props {
  readonly controller: DocumentController;
  readonly itemId: string | undefined;
  /** Height is scarce, so the modes join the title's row. */
  readonly landscape: boolean;
  onBack(): unknown;
}

export function EditorHeader({
  controller,
  itemId,
  landscape,
  onBack,
}: Props): ReactElement | null {
  const item = useItem(itemId);
  const mode = useStore(controller.store, ({ layout }) => layout.mode);
  if (!item) return null;

  const isLive = offers(item, 'live');
  const showMore = (): void =>
    showItemMenu(item, [
      ...wayfindingActions(controller, item, mode),
      ...(isLive ? exportActions(controller, item) : []),
    ]);
  const modes = isLive && (
    <Segmented
      label="Mode"
      options={MODES}
      value={mode}
      onChange={controller.setMode}
      style={landscape ? styles.besideTitle : styles.underTitle}
    />
  );
  return (
    <>
      <ScreenHeader
        title={<TitleField key={item.id} item={item} onSubmit={controller.focus} />}
        onBack={onBack}
        right={
          <>
            <SaveChip itemId={item.id} />
            {landscape && modes}
            <IconButton icon="more" label="More" onPress={showMore} />
          </>
        }
      />
      {!landscape && modes}
    </>
  );
}

const styles = StyleSheet.create({
  besideTitle: { width: 232, marginLeft: space.sm },
  underTitle: { marginHorizontal: space.md, marginBottom: space.xs },
});
