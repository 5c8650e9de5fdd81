import { Batch } from './batch';
import { COPY_NAME, folderOf, lastSegment, pathIn } from './paths';
import { type ListRecord, readListRecord } from './records';
import type { Shelf } from './shelf';
import { describeImport, newItem } from '../items/describe';
import type { Item } from '../items/item';
import { numberedName } from '../items/names';
import { DEFAULT_SETTINGS } from '../settings/settings';
import type { FileStore } from '../storage/storage';
import { decodeText } from '../text/decode';

const ITEM_FILE = /^[\w-]+(?:\.\d+)?\.([a-z\d.]+)$/;

export async function readCopy(files: FileStore, generation: number): Promise<string | null> {
  const path = pathIn(generation, COPY_NAME);
  return (await files.stat(path)) && decodeText(await files.read(path), 'utf-8');
}

/**
 * The list as the folders tell it. A folder gets its copy of the list only once it is complete, so
 * the newest that has one is the library. `generations` is in rising order.
 */
export async function recoverList(files: FileStore, generations: number[]): Promise<ListRecord> {
  const empty = { settings: DEFAULT_SETTINGS, items: [] };
  for (const generation of [...generations].reverse()) {
    const json = await readCopy(files, generation);
    if (json === null) continue;
    const { settings, items } = readListRecord(json) ?? empty;
    const names = new Set(await files.list(folderOf(generation)));
    const kept = items.filter((item) => names.has(lastSegment(item.storagePath)));
    return { generation, settings, items: kept };
  }
  return { generation: generations[0] ?? 1, ...empty };
}

/** Of these names in the library's folder, the item files that the list lacks. */
export function unlisted(shelf: Shelf, names: readonly string[]): string[] {
  const listed = new Set(shelf.list.ordered.map((item) => lastSegment(item.storagePath)));
  return names.filter((name) => !listed.has(name) && name !== COPY_NAME && ITEM_FILE.test(name));
}

/** Lists files whose names are lost as "Recovered 1", "Recovered 2" and so on. */
export async function recoverFiles(shelf: Shelf, names: readonly string[]): Promise<Item[]> {
  const { storage, generation, list } = shelf;
  const batch = new Batch(list);
  for (const file of names) {
    const storagePath = pathIn(generation, file);
    const facts = await storage.stat(storagePath);
    if (!facts) continue;
    const fileName = file.replace(ITEM_FILE, `Recovered ${batch.added.size + 1}.$1`);
    const found = await describeImport(storage, storagePath, fileName, null);
    const name = numberedName(found.name, (name) => batch.isTaken({ ...found, name }));
    const times = { createdAt: facts.modifiedAt, updatedAt: facts.modifiedAt };
    const place = { id: shelf.newId(), storagePath, sizeBytes: facts.size };
    batch.add(newItem({ ...found, name }, { ...place, ...times }));
  }
  return [...batch.added.values()];
}
