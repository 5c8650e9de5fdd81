import { checkItemLimit } from './adding';
import { Batch } from './batch';
import { ItemList } from './itemList';
import { markArrival } from './journal';
import type { Library, RestoreOutcome, StagedItem } from './library';
import type { ListWriter } from './listWriter';
import { COPY_NAME, filePath, folderOf, pathIn } from './paths';
import { ITEMS_KEY, SETTINGS_KEY, writeRecord } from './records';
import type { Shelf } from './shelf';
import type { Snapshots } from './snapshots';
import { createPacer } from '../async/pacing';
import type { Item } from '../items/item';
import { copyName, mendName, nameKey } from '../items/names';
import { withPlaced } from '../items/order';
import type { Settings } from '../settings/settings';
import { settingsSchema } from '../settings/settingsSchema';
import { discard, explainFailedWrite, sizeOf, writeAtomically } from '../storage/writing';

const FILES_PER_STEP = 100;

export function restoringCalls(
  shelf: Shelf,
  writer: ListWriter,
  snapshots: Snapshots,
): Pick<Library, 'merge' | 'replace'> {
  const { storage } = shelf;

  /** Moves in the files of the items that `present` lacks, as `<stem>.<n>.<ending>`, or none. */
  async function moveIn(
    staged: readonly StagedItem[],
    present: Batch,
    generation: number,
    stem: string,
  ): Promise<RestoreOutcome> {
    const fresh = new Map<string, StagedItem>();
    for (const entry of staged) {
      if (!present.has(entry.item.id) && !fresh.has(entry.item.id)) fresh.set(entry.item.id, entry);
    }
    checkItemLimit(present.itemCount() + fresh.size);

    const pace = createPacer();
    const added: Item[] = [];
    const claimed = new Set<string>();
    let renamed = 0;
    try {
      for (const { item, path } of fresh.values()) {
        const { name: mended, extension } = mendName(item);
        const name = copyName(
          mended,
          (name) =>
            claimed.has(nameKey({ name, extension })) || present.isTaken({ name, extension }),
        );
        const storagePath = filePath(generation, `${stem}.${added.length}`, extension);
        const sizeBytes = await sizeOf(storage, path);
        await storage.rename(path, storagePath);
        added.push({ ...item, name, extension, storagePath, sizeBytes });
        claimed.add(nameKey({ name, extension }));
        if (name !== item.name) renamed++;
        if (added.length % FILES_PER_STEP === 0) await pace();
      }
    } catch (error) {
      for (const item of added) await discard(storage, item.storagePath);
      throw error;
    }
    return { added, renamed, skipped: staged.length - added.length };
  }

  async function merge(staged: readonly StagedItem[], batch: Batch): Promise<RestoreOutcome> {
    const stem = shelf.newId();
    const mark = await markArrival(storage, shelf.generation, stem);
    const outcome = await moveIn(staged, batch, shelf.generation, stem);
    for (const item of outcome.added) batch.add(item);
    if (outcome.added.length > 0) batch.marks.push(mark);
    else await discard(storage, mark);
    return outcome;
  }

  async function fillAndSwitch(
    staged: readonly StagedItem[],
    generation: number,
    settings: Settings,
  ) {
    const copyPath = pathIn(generation, COPY_NAME);
    try {
      await storage.delete(folderOf(generation));
      const outcome = await moveIn(staged, new Batch(new ItemList([])), generation, shelf.newId());
      const items = withPlaced([], outcome.added);
      const json = writeRecord({ generation, settings, items });
      await writeAtomically(storage, copyPath, json, shelf.scratchPath());
      await storage.set(ITEMS_KEY, json);
      return { outcome, items };
    } catch (error) {
      const explained = await explainFailedWrite(storage, error);
      await discard(storage, copyPath);
      await discard(storage, folderOf(generation));
      throw explained;
    }
  }

  async function replace(
    staged: readonly StagedItem[],
    settings: Settings,
  ): Promise<RestoreOutcome> {
    const old = shelf.generation;
    const generation = old + 1;
    const { outcome, items } = await fillAndSwitch(staged, generation, settings);
    shelf.generation = generation;
    shelf.settings = settings;
    shelf.list = new ItemList(items);
    const { fileTurns, events } = shelf;
    const lateSaves = fileTurns.busyKeys().map((path) => fileTurns.run(path, () => undefined));
    events.emit({ type: 'replaced' });
    events.emit({ type: 'settings' });

    // The list already holds these settings, and outranks a key of an older generation.
    await storage.set(SETTINGS_KEY, writeRecord({ generation, settings })).catch(() => undefined);
    // A save that is under way would make the old folder again.
    const retired = Promise.all(lateSaves).then(() => snapshots.retire(folderOf(old)));
    if (lateSaves.length === 0) await retired;
    return outcome;
  }

  /** With no stored list, as on a new phone, a launch would take half a restore for a lost library. */
  async function storeEmptyList(): Promise<void> {
    if (shelf.list.ordered.length === 0) await writer.commit(() => writer.writeLater());
  }

  return {
    async merge(staged) {
      await storeEmptyList();
      try {
        return await writer.commit((batch) => merge(staged, batch));
      } catch (error) {
        throw await explainFailedWrite(storage, error);
      }
    },
    async replace(staged, settings) {
      await storeEmptyList();
      return writer.exclusively(() => replace(staged, settingsSchema.parse(settings)));
    },
  };
}
