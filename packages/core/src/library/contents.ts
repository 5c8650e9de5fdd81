import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { gone } from './itemList';
import { markChange } from './journal';
import type { Library, StoredText } from './library';
import type { ListWriter } from './listWriter';
import { createTextReader } from './reading';
import type { Shelf } from './shelf';
import type { Snapshots } from './snapshots';
import type { Item } from '../items/item';
import { explainFailedWrite, sizeOf, writeAtomically } from '../storage/writing';
import type { EncodingDetector } from '../text/decode';
import { toFileText } from '../text/lineEnds';

/** The calls for which the file is the truth, and the list follows. */
export function contentCalls(
  shelf: Shelf,
  writer: ListWriter,
  snapshots: Snapshots,
  detectEncoding: EncodingDetector,
): Pick<Library, 'readText' | 'saveText' | 'delete'> {
  const { storage, events } = shelf;

  function stillHere(item: Item): Item {
    const latest = shelf.latest(item);
    if (!latest) throw gone();
    return latest;
  }

  async function runOnFile<Result>(id: string, task: (item: Item) => Promise<Result>) {
    const item = shelf.list.get(id);
    return shelf.fileTurns.run(item.storagePath, () => task(stillHere(item)));
  }

  async function save(before: Item, content: StoredText): Promise<void> {
    const path = before.storagePath;
    const fileText = toFileText(content);
    const mark = await markChange(storage, shelf.generation, before).catch(async (error) => {
      throw await explainFailedWrite(storage, error);
    });
    await snapshots.beforeSave(path);
    await writeAtomically(storage, path, fileText, shelf.scratchPath());
    const sizeBytes = await sizeOf(storage, path).catch(() => utf8fromStringLoose(fileText).length);
    const updatedAt = Math.max(shelf.now(), before.updatedAt + 1);
    const item = { ...stillHere(before), sizeBytes, updatedAt };
    shelf.list.put([item]);
    writer.writeLater([mark]);
    events.emit({ type: 'saved', item, text: content.text });
  }

  // The file goes first and the mark is optional, so that deleting works on a full disk.
  async function remove(before: Item): Promise<void> {
    const { generation } = shelf;
    const tryToMark = () => markChange(storage, generation, before).catch(() => null);
    let mark = await tryToMark();
    await snapshots.deleteFile(before.storagePath);
    mark ??= await tryToMark();
    const item = shelf.latest(before);
    if (!item) return;
    shelf.list.remove(item.id);
    writer.writeLater(mark ? [mark] : []);
    events.emit({ type: 'deleted', item });
  }

  return {
    readText: createTextReader(storage, runOnFile, detectEncoding),
    saveText: (id, content) => runOnFile(id, (item) => save(item, content)),
    delete: (id) => runOnFile(id, remove).then(() => writer.flush()),
  };
}
