import { fileTypeOf } from '../items/fileTypes';
import type { Item } from '../items/item';

export type ReaderName = 'pdf';

/** The types whose text has to be extracted, and which reader of the hidden page does it. */
const READERS: Readonly<Record<string, ReaderName>> = {
  'application/pdf': 'pdf',
};

export function readerFor(item: Item): ReaderName | undefined {
  return READERS[fileTypeOf(item).mimeType];
}

/** Ends each page of an extracted text. */
export const PAGE_BREAK = '\f';
/** Stands for a hyphen at a line's end, which may or may not belong to the word. */
export const SOFT_HYPHEN = '\xad';
/** Stands for a gap that may be a space, or only the typesetter's spacing. */
export const SOFT_GAP = '\u200b';

export type Opening = 'opened' | 'locked' | 'unreadable';

/** Reads one file at a time. A rejection means that the source broke, and not the file. */
export interface PageSource {
  open(item: Item, reader: ReaderName): Promise<Opening>;
  /** The text of the next few pages. Empty after the last. */
  nextPages(): Promise<string[]>;
  /** Of a text file, judged by its first `size` bytes. */
  encodingOf(item: Item, size: number): Promise<string>;
}
