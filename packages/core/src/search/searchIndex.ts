import type { ItemSummary } from './entry';
import type { PageSource } from './readers';
import type { Unsubscribe } from '../async/emitter';
import type { Filter } from '../items/fileTypes';
import type { Item } from '../items/item';
import type { Span } from '../text/fold';

export interface Hit {
  readonly item: Item;
  readonly query: string;
  readonly inName: boolean;
  /** How often the query occurs in the content. */
  readonly count: number;
  /** The first of those, in the folded content. */
  readonly first: Span | null;
}

export interface Results {
  readonly names: readonly Hit[];
  readonly contents: readonly Hit[];
  /** Items whose text has not been looked at yet. */
  readonly unsearched: number;
  /** Files whose text is still to be extracted. */
  readonly waiting: number;
}

export interface SearchOptions {
  readonly filter?: Filter | 'all';
  /** Ends the search early, with whatever it has found. */
  readonly signal?: AbortSignal;
  /** Hears the results so far, when the search takes a while. */
  readonly onProgress?: (results: Results) => void;
}

/** At most 120 characters in all. */
export interface Snippet {
  readonly before: string;
  readonly match: string;
  readonly after: string;
  /** From 0, in a file that has pages. */
  readonly page: number | null;
}

/** After `results`, a search may also answer differently. */
export type IndexChange = 'summaries' | 'results';

/** A cache over the library. None of its calls throws. */
export interface SearchIndex {
  /** The summaries at the top of the library have been read. */
  readonly ready: Promise<void>;
  summary(id: string): ItemSummary | undefined;
  /** The encoding detected during indexing. Undefined unless the entry for `id` is current. */
  getCachedEncoding(id: string): string | undefined;
  subscribe(listener: (change: IndexChange) => void): Unsubscribe;

  /** Covers every saved text, and indexes on the way what is not indexed yet. */
  search(query: string, options?: SearchOptions): Promise<Results>;
  /** Null when the text has changed since the search, or the snippet is no longer wanted. */
  snippet(hit: Hit, signal?: AbortSignal): Promise<Snippet | null>;

  /** How many files wait to have their text extracted. */
  waitingCount(): number;
  /** Reads one of them. False when the source died or stalled, and must not be used again. */
  extractNext(source: PageSource): Promise<boolean>;

  /** Takes in the latest saves now, and writes the index. */
  flush(): Promise<void>;
  /** Stops following the library. */
  close(): void;
}
