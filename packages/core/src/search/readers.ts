import { fileTypeOf, type ReaderName } from '../items/fileTypes';
import type { Item } from '../items/item';

export function readerFor(item: Item): ReaderName | undefined {
  return fileTypeOf(item).reader;
}

/** Ends each page of an extracted text. */
export const PAGE_BREAK = '\f';
/** Stands for a hyphen at a line's end, which may or may not belong to the word. */
export const SOFT_HYPHEN = '\xad';
/** Stands for a gap that may be a space, or only the typesetter's spacing. */
export const SOFT_GAP = '\u200b';

/** Why a file cannot be read. `locked` is a password, and `protected` is DRM. */
export type FileFault = 'locked' | 'protected' | 'unpacksTooLarge' | 'unreadable';

export type Opening = 'opened' | FileFault;

/** Reads one file at a time. A rejection means that the source broke, and not the file. */
export interface PageSource {
  open(item: Item, reader: ReaderName): Promise<Opening>;
  /** The text of the next few pages. Empty after the last. */
  nextPages(): Promise<string[]>;
}
