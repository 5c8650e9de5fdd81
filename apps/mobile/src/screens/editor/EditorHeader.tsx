import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { offers } from '@foxleaf/core/items/fileTypes';

import { SaveChip } from './SaveChip';
import { TitleBar } from './TitleBar';
import { useIsHeaderHidden } from './useIsHeaderHidden';
import { showItemMenu } from '../../actions/itemActions';
import { exportActions, wayfindingActions } from '../../components/document/documentActions';
import type { DocumentController } from '../../components/document/DocumentController';
import { Segmented } from '../../components/Segmented';
import { useItem } from '../../stores/libraryStore';
import { services } from '../../stores/services';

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
  const isHidden = useIsHeaderHidden(controller.store);
  if (!item || isHidden) return null;

  const isLive = offers(item, 'live');
  const showMore = (): void => {
    // `item` may have been renamed since this render.
    const latestItem = services().library.item(item.id);
    if (!latestItem) return;
    showItemMenu(latestItem, [
      ...wayfindingActions(controller, latestItem, mode),
      ...(isLive ? exportActions(controller, latestItem) : []),
    ]);
  };
  const modes = isLive && (
    <Segmented
      label="Mode"
      options={MODES}
      value={mode}
      onChange={controller.setMode}
      inline={landscape}
    />
  );
  return (
    <>
      <TitleBar
        key={item.id}
        controller={controller}
        item={item}
        onBack={onBack}
        onMore={showMore}
        right={
          <>
            <SaveChip itemId={item.id} />
            {landscape && modes}
          </>
        }
      />
      {!landscape && modes}
    </>
  );
}
