import { type Description, describeImport, describeNote, newItem } from '../items/describe';
import type { Item, NoteKind } from '../items/item';
import { copyName, numberedName } from '../items/names';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { markArrival } from './journal';
import type { ArrivedFile, Library } from './library';
import type { ListWriter } from './listWriter';
import { filePath } from './paths';
import type { Shelf } from './shelf';
import { discard, explainFailedWrite, sizeOf } from '../storage/writing';
import { countLabel } from '../text/labels';

interface Arrival {
  readonly path: string;
  /** Fills `path` if need be. It may be slow, so nothing waits for it. */
  readonly prepare: () => Promise<Description>;
  readonly freeName: typeof copyName;
  readonly neededBytes?: number;
}

export function checkItemLimit(count: number): void {
  if (count <= LIMITS.items) return;
  throw new Refusal(`The library can hold at most ${countLabel(LIMITS.items, 'item')}`);
}

export function addingCalls(
  shelf: Shelf,
  writer: ListWriter,
): Pick<Library, 'createNote' | 'adopt' | 'duplicate'> {
  const { storage } = shelf;

  async function add({ path, prepare, freeName, neededBytes }: Arrival): Promise<Item> {
    try {
      checkItemLimit(shelf.list.ordered.length + 1);
      const description = await prepare();
      const { extension } = description;
      const sizeBytes = await sizeOf(storage, path);
      return await writer.commit(async (batch) => {
        checkItemLimit(batch.itemCount() + 1);
        const id = shelf.newId();
        const storagePath = filePath(shelf.generation, id, extension);
        const mark = await markArrival(storage, shelf.generation, id);
        await storage.rename(path, storagePath);
        const name = freeName(description.name, (name) => batch.isTaken({ name, extension }));
        const now = shelf.now();
        const file = { id, storagePath, sizeBytes, createdAt: now, updatedAt: now };
        const item = newItem({ ...description, name }, file);
        batch.add(item);
        batch.marks.push(mark);
        return item;
      });
    } catch (error) {
      const explained = await explainFailedWrite(storage, error, neededBytes);
      await discard(storage, path);
      throw explained;
    }
  }

  function createNote(kind: NoteKind): Promise<Item> {
    const path = shelf.scratchPath();
    const prepare = () => storage.writeFile(path, '').then(() => describeNote(kind));
    return add({ path, prepare, freeName: numberedName });
  }

  function adopt({ path, fileName, mimeType }: ArrivedFile): Promise<Item> {
    const prepare = () => describeImport(storage, path, fileName, mimeType);
    return add({ path, prepare, freeName: copyName });
  }

  async function duplicate(id: string): Promise<Item> {
    const source = shelf.list.get(id);
    // Earlier saves finish first. Later ones swap the file whole, so the copy need not hold them up.
    await shelf.fileTurns.run(source.storagePath, () => undefined);
    const path = shelf.scratchPath();
    return add({
      path,
      prepare: () => storage.copy(source.storagePath, path).then(() => source),
      freeName: copyName,
      neededBytes: source.sizeBytes,
    });
  }

  return { createNote, adopt, duplicate };
}
