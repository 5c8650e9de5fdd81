import type { Catalogue } from './catalogue';
import type { Content } from './content';
import { hasText, nameLowerOf, type SearchIndexEntry } from './entry';
import { createMatcher, type Matcher } from './matcher';
import { createIndexPacer } from './pacer';
import type { Hit, Results, SearchOptions } from './searchIndex';
import { delay } from '../async/pacing';
import { fileTypeOf } from '../items/fileTypes';
import type { Item } from '../items/item';
import { fold } from '../text/fold';

/** Work between two looks at the clock, counted in characters scanned. */
const WORK_PER_STEP = 1024 * 1024;
const ITEM_WORK = 512;
const MATCH_WORK = 32;
const FIRST_PROGRESS_MS = 60;
const NEXT_PROGRESS_MS = 400;

/** Makes no function calls, because without a JIT they would dominate the sort. */
function compareRanks(a: Hit, b: Hit): number {
  if (a.item.pinned !== b.item.pinned) return a.item.pinned ? -1 : 1;
  if (a.inName !== b.inName) return a.inName ? -1 : 1;
  return b.count - a.count || b.item.updatedAt - a.item.updatedAt;
}

/** One search: over the texts in memory, then the shards, then whatever is not indexed yet. */
export class Query {
  private readonly hits = new Map<string, Hit>();
  private readonly onDisk = new Map<number, { item: Item; entry: SearchIndexEntry }[]>();
  private readonly unindexed: Item[] = [];
  private readonly pace = createIndexPacer();
  private readonly needle: string;
  private readonly match: Matcher;
  private unsearched = 0;
  private waiting = 0;
  private progressDue = Date.now() + FIRST_PROGRESS_MS;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly query: string,
    private readonly options: SearchOptions,
  ) {
    this.needle = fold(query).trim();
    this.match = createMatcher(this.needle);
  }

  /** True when the search had to index something. */
  get mended(): boolean {
    return this.unindexed.length > 0;
  }

  async run(): Promise<Results> {
    if (this.needle) {
      await this.catalogue.load();
      await this.scanMemory();
      await this.scanShards();
      await this.scanUnindexed();
    }
    return this.getResults();
  }

  private async scanMemory(): Promise<void> {
    const { query, needle } = this;
    const { library, entries, stale, cache } = this.catalogue;
    const { filter = 'all' } = this.options;
    const all = library.items();
    const items = filter === 'all' ? all : all.filter((item) => fileTypeOf(item).filter === filter);
    this.unsearched = items.length;
    let work = 0;
    for (const item of items) {
      const content = cache.contents.get(item.id);
      const entry = content || !stale.has(item.id) ? entries.get(item.id) : undefined;
      if ((entry?.nameLower ?? nameLowerOf(item)).includes(needle)) {
        this.hits.set(item.id, { item, query, inName: true, count: 0, first: null });
      }
      if (content) work += content.text.length + this.scan(item, content) * MATCH_WORK;
      else this.leaveForLater(item, entry);
      if ((work += ITEM_WORK) < WORK_PER_STEP) continue;
      work = 0;
      if (!(await this.step())) return;
    }
  }

  private leaveForLater(item: Item, entry: SearchIndexEntry | undefined): void {
    const shard = entry?.contentLower?.shard;
    if (this.catalogue.waiting.has(item.id)) this.waiting++;
    if (entry && !hasText(entry)) this.unsearched--;
    else if (!entry || shard === undefined) this.unindexed.push(item);
    else if (this.onDisk.has(shard)) this.onDisk.get(shard)?.push({ item, entry });
    else this.onDisk.set(shard, [{ item, entry }]);
  }

  private async scanShards(): Promise<void> {
    for (const [shard, members] of this.onDisk) {
      if (!(await this.step())) return;
      const bytes = await this.catalogue.shards.read(shard);
      for (const { item, entry } of members) {
        await this.pace();
        const content = this.catalogue.contentFrom(bytes, entry);
        await this.pace();
        if (content) this.scan(item, content);
        else this.unindexed.push(item);
      }
    }
  }

  private async scanUnindexed(): Promise<void> {
    for (const item of this.unindexed) {
      if (!(await this.step())) return;
      this.scan(item, await this.catalogue.refresh(item.id, this.pace));
    }
  }

  private scan(item: Item, content: Content | null): number {
    this.unsearched--;
    const found = content && this.match(content);
    if (!found) return 0;
    const { count, first } = found;
    this.hits.set(item.id, {
      item,
      query: this.query,
      inName: this.hits.has(item.id),
      count,
      first,
    });
    return count;
  }

  /** False once the search is no longer wanted. */
  private async step(): Promise<boolean> {
    await this.pace();
    const { signal, onProgress } = this.options;
    if (signal?.aborted) return false;
    if (onProgress && Date.now() >= this.progressDue) {
      await this.reportProgress(onProgress);
      this.progressDue = Date.now() + (this.hits.size > 0 ? NEXT_PROGRESS_MS : FIRST_PROGRESS_MS);
    }
    return true;
  }

  /** Sorting the hits and rendering them each take a time slice of their own. */
  private async reportProgress(onProgress: (results: Results) => void): Promise<void> {
    await delay(0);
    const results = this.getResults();
    await delay(0);
    if (!this.options.signal?.aborted) onProgress(results);
    await delay(0);
  }

  private getResults(): Results {
    const hits = [...this.hits.values()].sort(compareRanks);
    return {
      names: hits.filter(({ inName }) => inName),
      contents: hits.filter(({ count }) => count > 0),
      unsearched: this.unsearched,
      waiting: this.waiting,
    };
  }
}
