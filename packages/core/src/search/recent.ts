import { fileTypeOf, type Filter } from '../items/fileTypes';
import type { Item } from '../items/item';

const RECENT_COUNT = 20;

/** The last modified, pinned or not, from items in the library's order. */
export function recentItems(items: readonly Item[], filter: Filter | 'all'): Item[] {
  const candidates: Item[] = [];
  let unpinned = 0;
  for (const item of items) {
    if (filter !== 'all' && fileTypeOf(item).filter !== filter) continue;
    candidates.push(item);
    if (!item.pinned && ++unpinned === RECENT_COUNT) break;
  }
  return candidates.sort((a, b) => b.updatedAt - a.updatedAt).slice(0, RECENT_COUNT);
}
