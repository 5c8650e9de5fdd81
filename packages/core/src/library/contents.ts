import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Item } from '../items/item';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { gone } from './itemList';
import { markChange } from './journal';
import type { DecodedText, Library, StoredText } from './library';
import type { ListWriter } from './listWriter';
import type { Shelf } from './shelf';
import type { Snapshots } from './snapshots';
import { explainFailedWrite, sizeOf, writeAtomically } from '../storage/writing';
import { decodeText, type EncodingDetector } from '../text/decode';
import { sizeLabel } from '../text/labels';
import { toFileText, toStoredText } from '../text/lineEnds';

const LONGEST_CHARACTER = 4;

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

  async function inTurn<Result>(id: string, task: (item: Item) => Promise<Result>) {
    const item = shelf.list.get(id);
    return shelf.fileTurns.run(item.storagePath, () => task(stillHere(item)));
  }

  async function readText(
    id: string,
    maxBytes?: number,
    knownEncoding?: string,
  ): Promise<DecodedText> {
    const [item, bytes] = await inTurn(id, async (item) => {
      if (Math.min(item.sizeBytes, maxBytes ?? Infinity) > LIMITS.editableBytes) {
        throw new Refusal(
          `Text files over ${sizeLabel(LIMITS.editableBytes)} cannot be opened here`,
        );
      }
      const range =
        maxBytes === undefined ? undefined : { start: 0, length: maxBytes + LONGEST_CHARACTER };
      return [item, await storage.read(item.storagePath, range)] as const;
    });
    const encoding =
      knownEncoding ?? (item.kind === 'imported' ? await detectEncoding(bytes) : 'utf-8');
    return { ...toStoredText(decodeText(bytes, encoding, maxBytes)), encoding };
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
    readText,
    saveText: (id, content) => inTurn(id, (item) => save(item, content)),
    delete: (id) => inTurn(id, remove).then(() => writer.flush()),
  };
}
