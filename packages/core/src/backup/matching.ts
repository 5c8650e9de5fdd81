import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { MANIFEST_NAME } from './manifest';
import { problems } from './problems';
import { createPacer } from '../async/pacing';
import type { Item } from '../items/item';
import { foldName } from '../items/names';
import type { ZipEntry } from '../zip/directory';

export interface BackedUpFile {
  readonly item: Item;
  readonly entry: ZipEntry;
}

/** One way in which a zip tool may have written the paths that the manifest lists. */
interface Spelling {
  nameOf(entry: ZipEntry): string;
  keyOf(path: string, size: number): string;
}

const inCodePage = (label: string) => (entry: ZipEntry) =>
  legacyHookDecode(entry.nameBytes, label).replace(/\\/g, '/');

/** Windows zips names in its own code page. The manifest has the true ones, so nothing is guessed. */
const SPELLINGS: readonly Spelling[] = [
  { nameOf: ({ name }) => name, keyOf: (path) => path },
  { nameOf: ({ name }) => name, keyOf: foldName },
  ...['gbk', 'shift_jis', 'euc-kr', 'big5', 'ibm866', 'windows-874'].map((label) => ({
    nameOf: inCodePage(label),
    keyOf: foldName,
  })),
  // The other DOS code pages have no decoder here. They keep ASCII, and take one byte a letter.
  {
    nameOf: inCodePage('ibm866'),
    keyOf: (path, size) => `${size} ${path.normalize('NFC').replace(/[^ -~]/g, '?')}`,
  },
];

const depthOf = ({ name }: ZipEntry): number => name.split('/').length;

/** The topmost manifests. Deeper ones are the user's own files of that name. */
export function findManifests(entries: readonly ZipEntry[]): ZipEntry[] {
  const manifests = entries.filter(
    ({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`) && !name.includes('__MACOSX/'),
  );
  const top = manifests.reduce((depth, entry) => Math.min(depth, depthOf(entry)), Infinity);
  return manifests.filter((entry) => depthOf(entry) === top);
}

/** A key that several share leads to null, since it tells none of them apart. */
async function byKey<Value>(values: Iterable<Value>, keyOf: (value: Value) => string) {
  const pace = createPacer();
  const found = new Map<string, Value | null>();
  for (const value of values) {
    const key = keyOf(value);
    found.set(key, found.has(key) ? null : value);
    await pace();
  }
  return found;
}

/** Pairs each item with its entry, in the order of the archive. */
export async function findFiles(
  items: readonly Item[],
  entries: readonly ZipEntry[],
  manifest: ZipEntry,
): Promise<BackedUpFile[]> {
  const files: BackedUpFile[] = [];
  const missing = new Set(items);
  const unclaimed = new Set(entries);
  let alike: Item[] = [];
  for (const { nameOf, keyOf } of SPELLINGS) {
    if (missing.size === 0) break;
    const top = nameOf(manifest).slice(0, -MANIFEST_NAME.length);
    const offered = await byKey(unclaimed, (entry) => keyOf(nameOf(entry), entry.size));
    const itemKey = (item: Item): string => keyOf(top + item.storagePath, item.sizeBytes);
    for (const [key, item] of await byKey(missing, itemKey)) {
      const entry = offered.get(key);
      if (!item || !entry) continue;
      files.push({ item, entry });
      missing.delete(item);
      unclaimed.delete(entry);
    }
    alike = [...missing].filter((item) => offered.get(itemKey(item)) === null);
  }
  if (alike.length > 0) throw problems.garbledNames(alike);
  if (missing.size > 0) throw problems.missing([...missing]);
  return files.sort((a, b) => a.entry.headerAt - b.entry.headerAt);
}
