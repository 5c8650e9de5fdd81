import { type Content, decodeContent } from './content';
import { ContentCache } from './contentCache';
import { digest } from './digest';
import { hasText, INDEX_FOLDER, nameLowerOf, type SearchIndexEntry, stampOf } from './entry';
import { EntryKeys } from './entryKeys';
import { extractedName } from './extractedText';
import { createIndexPacer } from './pacer';
import type { IndexChange } from './searchIndex';
import { cutOut, shardName, Shards } from './shards';
import { Emitter } from '../async/emitter';
import type { Pace } from '../async/pacing';
import { createSerial } from '../async/serial';
import type { Item } from '../items/item';
import type { Library } from '../library/library';

const CHECKED_AT_ONCE = 200;
const FIRST_SCREEN_ROWS = 8;
const QUICK_BYTES = 16 * 1024;

/** The index's entries and texts, in memory and on disk. Changes to them run one at a time. */
export class Catalogue {
  readonly entries = new Map<string, SearchIndexEntry>();
  /** Items whose entry is absent or out of date. */
  readonly stale = new Set<string>();
  /** Items whose text is still to be extracted. */
  readonly waiting = new Set<string>();
  readonly changes = new Emitter<IndexChange>();
  readonly cache: ContentCache;
  readonly shards: Shards;
  readonly topLoaded: Promise<void>;

  private readonly learnt = new Map<string, Partial<SearchIndexEntry>>();
  private readonly keys: EntryKeys;
  private readonly inTurn = createSerial();
  private loading: Promise<void> | undefined;

  constructor(
    readonly library: Library,
    memoryBytes: number,
  ) {
    this.cache = new ContentCache(memoryBytes, this.entries);
    this.shards = new Shards(library.storage, this.entries);
    this.keys = new EntryKeys(library.storage);
    this.topLoaded = this.inTurn(() => this.loadTop());
  }

  /** Reads every entry, once, and compares them with the library. */
  load(): Promise<void> {
    return (this.loading ??= this.inTurn(async () => {
      const pace = createIndexPacer();
      this.takeIn(await this.keys.readRest(pace));
      await pace();
      for (const id of this.entries.keys()) if (!this.library.item(id)) this.forget(id);
      const items = this.library.items();
      for (let row = 0; row < items.length; row += CHECKED_AT_ONCE) {
        await pace();
        for (const item of items.slice(row, row + CHECKED_AT_ONCE)) {
          if (!this.isCurrent(item)) this.markStale(item.id);
        }
      }
    }));
  }

  markStale(id: string): void {
    this.stale.add(id);
    this.cache.remove(id);
  }

  /** For the item's next entry. The stamp keeps the facts from being said of other content. */
  learn(item: Item, facts: Partial<SearchIndexEntry>): void {
    const stamp = stampOf(item);
    const latest = this.library.item(item.id);
    if (latest && stampOf(latest) === stamp) this.learnt.set(item.id, { ...facts, stamp });
    this.markStale(item.id);
  }

  forget(id: string): void {
    this.shards.remove(id);
    this.cache.remove(id);
    this.entries.delete(id);
    this.waiting.delete(id);
  }

  /** Brings a stale item up to date. */
  refresh(id: string, pace: Pace): Promise<Content | null> {
    void this.load();
    return this.inTurn(async () => this.cache.contents.get(id) ?? this.remake(id, pace));
  }

  /** An entry's content, from its shard's bytes. Null when they are damaged. */
  contentFrom(shard: Uint8Array, { itemId, contentLower }: SearchIndexEntry): Content | null {
    const bytes = contentLower && cutOut(shard, contentLower);
    const current = this.entries.get(itemId)?.contentLower?.sum === contentLower?.sum;
    return bytes && this.decode(itemId, bytes, current);
  }

  /** False when something could not be written. It is then rebuilt after the next launch. */
  write(): Promise<boolean> {
    void this.load();
    const succeeds = (task: Promise<void>) => task.then(() => true).catch(() => false);
    return this.inTurn(async () => {
      const pace = createIndexPacer();
      const placed = await succeeds(this.shards.write());
      const listed = await succeeds(this.keys.write(this.library.items(), this.entries, pace));
      await succeeds(this.sweep());
      return placed && listed;
    });
  }

  /** If the app died before the index followed a save, the first screen is put right at once. */
  private async loadTop(): Promise<void> {
    this.takeIn(await this.keys.readTop());
    const pace = createIndexPacer();
    for (const item of this.library.items().slice(0, FIRST_SCREEN_ROWS)) {
      const isQuick = item.kind !== 'imported' && item.sizeBytes <= QUICK_BYTES;
      if (isQuick && !this.isCurrent(item)) await this.remake(item.id, pace);
    }
  }

  private async remake(id: string, pace: Pace) {
    const item = this.library.item(id);
    const known = { ...this.entries.get(id), ...this.learnt.get(id) };
    this.learnt.delete(id);
    const made = item && (await digest(this.library, item, known, pace));
    const latest = this.library.item(id);
    if (!latest) this.stale.delete(id);
    if (!latest || !made) return null;
    if (stampOf(latest) === stampOf(item) && latest.name === item.name) this.stale.delete(id);
    else this.markStale(id);

    this.forget(id);
    if (made.content) this.shards.add(id, made.content);
    this.takeIn([made.entry]);
    await pace();
    if (this.shards.hasFullShard) await this.shards.write().catch(() => undefined);
    await pace();
    return made.content && this.decode(id, made.content, this.entries.has(id));
  }

  private decode(id: string, bytes: Uint8Array, current: boolean): Content {
    const content = decodeContent(bytes);
    if (current && !this.stale.has(id)) this.cache.offer(id, content);
    return content;
  }

  private takeIn(entries: readonly SearchIndexEntry[]): void {
    for (const entry of entries) {
      if (this.entries.has(entry.itemId)) {
        this.shards.abandon(entry.contentLower);
        continue;
      }
      this.entries.set(entry.itemId, entry);
      if (entry.coverage === 'waiting') this.waiting.add(entry.itemId);
    }
    this.changes.emit('summaries');
  }

  private isCurrent(item: Item): boolean {
    const entry = this.entries.get(item.id);
    return (
      entry?.stamp === stampOf(item) &&
      entry.nameLower === nameLowerOf(item) &&
      hasText(entry) === (entry.contentLower !== null)
    );
  }

  /** Deletes the files that no entry points to. */
  private async sweep(): Promise<void> {
    const { storage } = this.library;
    const unused = new Set(await storage.list(INDEX_FOLDER));
    const shards = new Set<number>();
    this.entries.forEach(({ itemId, contentLower, extracted }) => {
      if (contentLower) shards.add(contentLower.shard);
      const item =
        (extracted !== undefined || this.waiting.has(itemId)) && this.library.item(itemId);
      if (item) unused.delete(extractedName(item));
    });
    for (const shard of shards) unused.delete(shardName(shard));
    for (const name of unused) await storage.delete(`${INDEX_FOLDER}/${name}`);
  }
}
