import type { FileFault } from '@foxleaf/core/search/readers';
import type { ByteSource } from '@foxleaf/core/zip/source';

import type { ContentsEntry, Passage } from '../passages/passage';

/** A packed document, read once for both the preview and search. */
export interface Book {
  readonly passages: readonly Passage[];
  /** Empty when it has only its headings to go by. */
  readonly contents: readonly ContentsEntry[];
  /** A data URL for the `src` of one of its pictures. Only this unpacks it. */
  picture(reference: string): Promise<string | null>;
}

/** What `parts/<format>.ts` exports as `readBook`. It rejects when the file is damaged. */
export type BookReader = (file: ByteSource) => Promise<Book | FileFault>;
