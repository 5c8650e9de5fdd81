import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { shownNameOf } from '@foxleaf/core/items/item';

import { usePlaceStore } from './placeStore';
import { services } from './services';
import { toast } from './toastStore';

async function reportIfUnsaved(itemId: string): Promise<void> {
  const { drafts, library } = services();
  const isSaved = await drafts.save(itemId);
  const item = library.item(itemId);
  if (isSaved || !item) return;
  toast(`Couldn't save “${shownNameOf(item)}”. Open it to try again.`, 'error');
}

/** Shows a toast when the Editor closes on a failed save, as the item's card may be off screen. */
export function reportFailedSaves(): Unsubscribe {
  return usePlaceStore.subscribe(({ openItemId }, previous) => {
    const editedItemId = previous.screen === 'Editor' ? previous.openItemId : undefined;
    if (editedItemId && editedItemId !== openItemId) void reportIfUnsaved(editedItemId);
  });
}
