import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { openWith, shareItem } from './handOff';
import { readyToCopy } from './readyToCopy';
import { renameItem, validateName } from './renameItem';
import { askText, confirm, type MenuAction, showDetails, showMenu } from '../stores/dialogStore';
import { usePlaceStore } from '../stores/placeStore';
import { services } from '../stores/services';
import { attempt, toast } from '../stores/toastStore';

function togglePin({ id, pinned }: Item): Promise<void> {
  return attempt(async () => {
    await services().library.setPinned(id, !pinned);
    // In a list, the card itself shows it.
    if (usePlaceStore.getState().openItemId === id)
      toast(pinned ? 'Pin removed' : 'Pinned to the top of your library', 'success');
  }, "Couldn't change the pin");
}

async function rename({ id, name }: Item): Promise<void> {
  const typed = await askText({
    title: 'Rename',
    label: 'Name',
    initial: name,
    verb: 'Rename',
    problem: (answer) => validateName(id, answer),
  });
  if (typed !== null) await renameItem(id, typed);
}

function duplicate({ id }: Item): Promise<void> {
  return attempt(async () => {
    await readyToCopy(id);
    await services().library.duplicate(id);
    toast('Copy added to your library', 'success');
  }, "Couldn't duplicate this file");
}

async function remove(item: Item): Promise<void> {
  const sure = await confirm({
    title: item.kind === 'imported' ? 'Delete this file?' : 'Delete this note?',
    message: `“${shownNameOf(item)}” will be removed from Foxleaf. This can't be undone.`,
    verb: 'Delete',
    destructive: true,
  });
  if (sure) await attempt(() => services().library.delete(item.id), "Couldn't delete this file");
}

/** The one menu behind a long-press, a right-click, the screen reader's action and "More". */
export function showItemMenu(item: Item, extraActions: readonly MenuAction[] = []): void {
  showMenu({
    title: shownNameOf(item),
    actions: [
      ...extraActions,
      {
        label: item.pinned ? 'Unpin' : 'Pin',
        icon: item.pinned ? 'unpin' : 'pin',
        run: () => togglePin(item),
      },
      { label: 'Rename', icon: 'edit', run: () => rename(item) },
      { label: 'Duplicate', icon: 'duplicate', run: () => duplicate(item) },
      { label: 'Open with…', icon: 'openWith', run: () => openWith(item) },
      { label: 'Share', icon: 'share', run: () => shareItem(item) },
      { label: 'Details', icon: 'info', run: () => showDetails(item.id) },
      { label: 'Delete', icon: 'delete', danger: true, run: () => remove(item) },
    ],
  });
}
