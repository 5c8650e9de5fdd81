import { checksum } from './checksum';
import { INDEX_FOLDER, type Place, type SearchIndexEntry } from './entry';
import type { FileStore } from '../storage/storage';
import { joinBytes } from '../zip/chunks';

/** Large enough that 100 MB lie in under 200 files, and small enough to rewrite one after a save. */
const SHARD_BYTES = 1.25 * 1024 * 1024;
/** A short text counts as this much, which bounds the number of entries in a shard. */
const LEAST_WEIGHT = 2048;

interface Loose {
  readonly id: string;
  readonly bytes: Uint8Array;
  readonly sum: number;
}

interface Bin<Member> {
  readonly members: Member[];
  weight: number;
}

const weightOf = ({ length }: { length: number }): number => Math.max(length, LEAST_WEIGHT);

export const shardName = (shard: number): string => `${shard}.shard`;
const shardPath = (shard: number): string => `${INDEX_FOLDER}/${shardName(shard)}`;

/** The text at a place, or null when the shard is damaged there. */
export function cutOut(shard: Uint8Array, { start, length, sum }: Place): Uint8Array | null {
  const bytes = shard.subarray(start, start + length);
  return checksum(bytes) === sum ? bytes : null;
}

/** Folded texts, laid end to end in files. A file is never changed: a new one takes its place. */
export class Shards {
  private readonly loose = new Map<string, Loose>();
  private looseWeight = 0;
  /** Shards that still hold a text which was changed or deleted. */
  private readonly outdated = new Set<number>();

  constructor(
    private readonly files: FileStore,
    private readonly entries: Map<string, SearchIndexEntry>,
  ) {}

  get hasFullShard(): boolean {
    return this.looseWeight >= SHARD_BYTES;
  }

  add(id: string, bytes: Uint8Array, sum = checksum(bytes)): void {
    this.loose.set(id, { id, bytes, sum });
    this.looseWeight += weightOf(bytes);
  }

  /** Call it before the item's entry is replaced or removed. */
  remove(id: string): void {
    this.abandon(this.entries.get(id)?.contentLower ?? null);
    const text = this.loose.get(id);
    if (text) this.looseWeight -= weightOf(text.bytes);
    this.loose.delete(id);
  }

  abandon(place: Place | null): void {
    if (place) this.outdated.add(place.shard);
  }

  /** Empty when the file cannot be read. */
  read(shard: number): Promise<Uint8Array> {
    return this.files.read(shardPath(shard)).catch(() => new Uint8Array());
  }

  /** If this fails, the texts that were not written are left without a place. */
  async write(): Promise<void> {
    const shards = this.inUse();
    const outdated = [...this.outdated];
    this.outdated.clear();
    const kept = [...shards].filter(([shard]) => !outdated.includes(shard)).map(([, bin]) => bin);
    try {
      for (const shard of outdated) {
        if (this.hasFullShard) await this.writeLoose(shards);
        await this.loosen(shards.get(shard));
      }
      const smallest = kept.sort((a, b) => a.weight - b.weight)[0];
      const room = Math.max(0, ...this.pack().map(({ weight }) => SHARD_BYTES - weight));
      if (smallest && smallest.weight <= room) await this.loosen(smallest);
      await this.writeLoose(shards);
    } catch (error) {
      for (const shard of outdated) this.outdated.add(shard);
      this.clearLoose();
      throw error;
    }
  }

  private inUse(): Map<number, Bin<SearchIndexEntry>> {
    const shards = new Map<number, Bin<SearchIndexEntry>>();
    this.entries.forEach((entry) => {
      const place = entry.contentLower;
      if (!place) return;
      let bin = shards.get(place.shard);
      if (!bin) shards.set(place.shard, (bin = { members: [], weight: 0 }));
      bin.members.push(entry);
      bin.weight += weightOf(place);
    });
    return shards;
  }

  /** Each text keeps its checksum, so damage is still noticed in its new place. */
  private async loosen(bin: Bin<SearchIndexEntry> | undefined): Promise<void> {
    let file: Uint8Array | undefined;
    for (const { itemId, contentLower: place } of bin?.members ?? []) {
      if (!place) continue;
      file ??= await this.read(place.shard);
      const bytes = file.subarray(place.start, place.start + place.length);
      if (this.entries.has(itemId)) this.add(itemId, bytes, place.sum);
    }
  }

  private pack(): Bin<Loose>[] {
    const bins: Bin<Loose>[] = [];
    for (const text of this.loose.values()) {
      const weight = weightOf(text.bytes);
      let bin = bins.find((candidate) => candidate.weight + weight <= SHARD_BYTES);
      if (!bin) bins.push((bin = { members: [], weight: 0 }));
      bin.members.push(text);
      bin.weight += weight;
    }
    return bins;
  }

  private async writeLoose(shards: Map<number, Bin<SearchIndexEntry>>): Promise<void> {
    for (const { members } of this.pack()) {
      let shard = 0;
      while (shards.has(shard)) shard++;
      shards.set(shard, { members: [], weight: 0 });
      await this.writeShard(shard, members);
    }
    this.clearLoose();
  }

  private async writeShard(shard: number, texts: readonly Loose[]): Promise<void> {
    await this.files.writeFile(shardPath(shard), joinBytes(texts.map(({ bytes }) => bytes)));
    let start = 0;
    for (const { id, bytes, sum } of texts) {
      const entry = this.entries.get(id);
      const contentLower = { shard, start, length: bytes.length, sum };
      if (entry) this.entries.set(id, { ...entry, contentLower });
      else this.outdated.add(shard);
      start += bytes.length;
    }
  }

  private clearLoose(): void {
    this.loose.clear();
    this.looseWeight = 0;
  }
}
