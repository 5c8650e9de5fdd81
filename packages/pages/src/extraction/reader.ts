import type { FileFault } from '@foxleaf/core/search/readers';

import type { RemoteFile } from '../bridge/remoteFile';

export interface PagedText {
  readonly pageCount: number;
  /** From 0. */
  page(index: number): Promise<string>;
  close(): Promise<void>;
}

/** Rejects when the file is damaged. */
export type Reader = (file: RemoteFile) => Promise<PagedText | FileFault>;

/** For a file that is already wholly in memory. */
export function pagesOf<Part>(parts: readonly Part[], textOf: (part: Part) => string): PagedText {
  return {
    pageCount: parts.length,
    page: (index) => Promise.resolve(textOf(parts[index] as Part)),
    async close() {},
  };
}
