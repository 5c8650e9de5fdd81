import type { Item } from '@foxleaf/core/items/item';
import { Refusal } from '@foxleaf/core/refusal';

import { services } from '../stores/services';

/** The item once its file holds the text on screen, so that a copy of that file misses no word. */
export async function savedItem(id: string): Promise<Item> {
  const { drafts, library } = services();
  if (!(await drafts.save(id)))
    throw new Refusal("Your latest changes couldn't be saved, so no copy was made");
  const item = library.item(id);
  if (!item) throw new Refusal('This file is no longer in your library');
  return item;
}
