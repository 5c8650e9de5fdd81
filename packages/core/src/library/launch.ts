import { type Mark, readMarks } from './journal';
import { folderOf, LIBRARY_FOLDER, pathIn } from './paths';
import { ITEMS_KEY, readListRecord, readSettingsRecord, SETTINGS_KEY } from './records';
import { recoverFiles, recoverList, unlisted } from './recovery';
import { Shelf } from './shelf';
import type { Storage } from '../storage/storage';

interface Launch {
  readonly shelf: Shelf;
  /** What the last run left in the journal. */
  readonly marks: readonly Mark[];
  /** Whether the stored list lacks something that the shelf has. */
  readonly isBehind: boolean;
}

/** Looks only at the files that were being saved or deleted after the list was last written. */
async function catchUp(
  { storage, list, generation }: Shelf,
  marks: readonly Mark[],
): Promise<void> {
  const latest = new Map<string, number>();
  for (const { file, after } of marks) {
    const path = pathIn(generation, file);
    if (after !== null) latest.set(path, Math.max(after, latest.get(path) ?? after));
  }
  if (latest.size === 0) return;

  for (const item of list.ordered) {
    const after = latest.get(item.storagePath);
    if (after === undefined || after < item.updatedAt) continue;
    const facts = await storage.stat(item.storagePath);
    if (!facts) {
      list.remove(item.id);
      continue;
    }
    const updatedAt = Math.max(Math.round(facts.modifiedAt), after + 1);
    list.put([{ ...item, sizeBytes: facts.size, updatedAt }]);
  }
}

/** Reads the library and writes nothing. Any read error is thrown. */
export async function launch(storage: Storage, newId: () => string): Promise<Launch> {
  const [listJson, settingsJson, folders] = await Promise.all([
    storage.get(ITEMS_KEY),
    storage.get(SETTINGS_KEY),
    storage.list(LIBRARY_FOLDER),
  ]);
  const generations = folders
    .map(Number)
    .filter(Number.isSafeInteger)
    .sort((a, b) => a - b);
  const chosen = readSettingsRecord(settingsJson);
  const stored = readListRecord(listJson);
  const trusted = stored && (generations.length === 0 || generations.includes(stored.generation));
  const record = trusted ? stored : await recoverList(storage, generations);
  const isRebuilt = !trusted && generations.length > 0;

  const shelf = new Shelf(storage, newId, record);
  if (chosen?.generation === record.generation) shelf.settings = chosen.settings;
  if (isRebuilt) {
    const names = await storage.list(folderOf(record.generation));
    shelf.list.put(await recoverFiles(shelf, unlisted(shelf, names)));
  }
  const marks = await readMarks(storage, record.generation);
  await catchUp(shelf, marks);
  return { shelf, marks, isBehind: isRebuilt || marks.some(({ after }) => after !== null) };
}
