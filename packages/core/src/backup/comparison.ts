import type { Item } from '../items/item';

interface Comparison {
  /** Items of the backup that Merge would add. */
  readonly fresh: number;
  /** Items of the backup that Merge would skip. */
  readonly present: number;
  /** Current items whose content Replace would lose: the backup lacks them, or has an older state. */
  readonly newerHere: number;
}

export function compareWithLibrary(
  backedUp: readonly Item[],
  current: readonly Item[],
): Comparison {
  const times = new Map(backedUp.map(({ id, updatedAt }) => [id, updatedAt]));
  const present = current.filter(({ id }) => times.has(id)).length;
  const newer = current.filter(({ id, updatedAt }) => updatedAt > (times.get(id) ?? -Infinity));
  return { fresh: backedUp.length - present, present, newerHere: newer.length };
}
