import type { Item } from '@foxleaf/core/items/item';
import { Refusal } from '@foxleaf/core/refusal';

import { services } from '../stores/services';
import { toast } from '../stores/toastStore';

const SLOW_COPY_BYTES = 50 * 1024 * 1024;

/** The item once its file holds the text on screen, so that a copy of that file misses no word. */
export async function readyToCopy(id: string): Promise<Item> {
  const { drafts, library } = services();
  if (!(await drafts.save(id)))
    throw new Refusal("Your latest changes couldn't be saved, so no copy was made");
  const item = library.item(id);
  if (!item) throw new Refusal('This file is no longer in your library');
  if (item.sizeBytes > SLOW_COPY_BYTES) toast('Making a copy…');
  return item;
}
