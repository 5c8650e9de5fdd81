import type { Item } from './item';

function compare(a: Item, b: Item): number {
  if (a.pinned !== b.pinned) return a.pinned ? -1 : 1;
  const newer = a.pinned ? (b.pinnedAt ?? 0) - (a.pinnedAt ?? 0) : b.updatedAt - a.updatedAt;
  return newer || (a.id < b.id ? -1 : 1);
}

/** Puts new and changed items in their places in an ordered list, without sorting all of it. */
export function withPlaced(ordered: readonly Item[], changed: readonly Item[]): Item[] {
  const changedIds = new Set(changed.map(({ id }) => id));
  const waiting = [...changed].sort((a, b) => compare(b, a));
  const result: Item[] = [];
  let next = waiting.pop();
  for (const item of ordered) {
    if (changedIds.has(item.id)) continue;
    for (; next && compare(next, item) < 0; next = waiting.pop()) result.push(next);
    result.push(item);
  }
  for (; next; next = waiting.pop()) result.push(next);
  return result;
}
