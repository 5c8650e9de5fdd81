import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { checksum } from './checksum';
import { INDEX_FOLDER, type SearchIndexEntry } from './entry';
import type { Item } from '../items/item';
import { lastSegment } from '../library/paths';
import type { FileStore } from '../storage/storage';

// An extracted text is kept as it was read, for snippets and to mend a shard.

export const extractedName = (item: Item): string => `${lastSegment(item.storagePath)}.txt`;

export const extractedPath = (item: Item): string => `${INDEX_FOLDER}/${extractedName(item)}`;

/** Null when it is missing or damaged. */
export async function readExtracted(
  files: FileStore,
  item: Item,
  { extracted }: Pick<SearchIndexEntry, 'extracted'>,
): Promise<string | null> {
  const bytes = await files.read(extractedPath(item)).catch(() => null);
  return bytes && checksum(bytes) === extracted ? utf8toStringLoose(bytes) : null;
}
