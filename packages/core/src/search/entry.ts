import { type Coverage, isCoverage } from './coverage';
import { type Item, shownNameOf } from '../items/item';
import { fold } from '../text/fold';

export const INDEX_FOLDER = 'index';

/** What a row of the library shows without reading the file. */
export interface ItemSummary {
  /** Of the whole note. Imports are not counted. */
  readonly words: number;
  readonly excerpt: string;
  readonly coverage: Coverage;
}

export interface Place {
  readonly shard: number;
  readonly start: number;
  readonly length: number;
  readonly sum: number;
}

export interface SearchIndexEntry extends ItemSummary {
  readonly itemId: string;
  readonly nameLower: string;
  /** Where the folded text lies. Null when there is none, or it is not written yet. */
  readonly contentLower: Place | null;
  readonly indexedAt: number;
  /** Names the content that this entry was made from. */
  readonly stamp: string;
  readonly encoding?: string;
  /** Extractions that were started. */
  readonly attempts?: number;
  /** The checksum of the extracted text's file. */
  readonly extracted?: number;
}

/** A restored file keeps its date but gets a new path, which tells its content from the old. */
export function stampOf({ storagePath, updatedAt, sizeBytes }: Item): string {
  return `${storagePath} ${updatedAt} ${sizeBytes}`;
}

export function nameLowerOf(item: Item): string {
  return fold(shownNameOf(item));
}

export function hasText({ coverage }: Pick<ItemSummary, 'coverage'>): boolean {
  return coverage === 'whole' || coverage === 'start';
}

/** Written out by hand, because it runs for every item after a launch. */
export function isEntry(value: unknown): value is SearchIndexEntry {
  const entry = value as Partial<SearchIndexEntry> | null;
  const place = entry?.contentLower;
  return (
    typeof entry?.itemId === 'string' &&
    typeof entry.nameLower === 'string' &&
    typeof entry.excerpt === 'string' &&
    typeof entry.words === 'number' &&
    isCoverage(entry.coverage) &&
    (place === null || [place?.shard, place?.start, place?.length].every(Number.isInteger))
  );
}
