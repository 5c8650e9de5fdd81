import { isEntry, type SearchIndexEntry } from './entry';
import type { Pace } from '../async/pacing';
import type { Item } from '../items/item';
import type { KeyValueStore } from '../storage/storage';

/** Raise it when folding, counting or the stored form changes: the index then rebuilds itself. */
const VERSION = 3;
const TOP_ROWS = 100;
const PARTS = 64;
const TOP = PARTS;

const keyOf = (part: number): string => (part === TOP ? 'index' : `index-${part}`);

/** Entries of one shard stay together, so that rewriting a shard changes few keys. */
function partOf({ itemId, contentLower }: SearchIndexEntry): number {
  return (contentLower?.shard ?? itemId.charCodeAt(itemId.length - 1)) % PARTS;
}

/**
 * Keeps the entries in the key-value store. `index` holds those at the top of the library, which
 * a launch needs at once. A larger library's others are spread over `index-0` to `index-63`.
 */
export class EntryKeys {
  private readonly stored: (readonly SearchIndexEntry[] | undefined)[] = [];

  constructor(private readonly store: KeyValueStore) {}

  readTop(): Promise<SearchIndexEntry[]> {
    return this.read(TOP);
  }

  async readRest(pace: Pace): Promise<SearchIndexEntry[]> {
    const parts: SearchIndexEntry[][] = [];
    for (let part = 0; part < PARTS; part++) {
      parts.push(await this.read(part));
      await pace();
    }
    return parts.flat();
  }

  /** Writes only the keys that changed. */
  async write(
    items: readonly Item[],
    entries: ReadonlyMap<string, SearchIndexEntry>,
    pace: Pace,
  ): Promise<void> {
    const parts = Array.from({ length: PARTS + 1 }, (): SearchIndexEntry[] => []);
    items.forEach(({ id }, row) => {
      const entry = entries.get(id);
      if (entry) parts[row < TOP_ROWS ? TOP : partOf(entry)]?.push(entry);
    });
    for (const [part, wanted] of parts.entries()) {
      if (this.holds(part, wanted)) continue;
      if (wanted.length === 0) await this.store.remove(keyOf(part));
      else await this.store.set(keyOf(part), JSON.stringify({ version: VERSION, entries: wanted }));
      this.stored[part] = wanted;
      await pace();
    }
  }

  private holds(part: number, wanted: readonly SearchIndexEntry[]): boolean {
    const stored = this.stored[part];
    return stored?.length === wanted.length && stored.every((entry, at) => entry === wanted[at]);
  }

  private async read(part: number): Promise<SearchIndexEntry[]> {
    try {
      const json = await this.store.get(keyOf(part));
      if (json === null) return (this.stored[part] = []);
      const { version, entries } = JSON.parse(json) as { version: number; entries: unknown[] };
      return version === VERSION ? (this.stored[part] = entries.filter(isEntry)) : [];
    } catch {
      return [];
    }
  }
}
