import type { Batch } from './batch';
import type { Mark } from './journal';
import type { ListWriter } from './listWriter';
import { COPY_NAME, folderOf, LIBRARY_FOLDER, pathIn, SCRATCH_FOLDER } from './paths';
import { writeRecord } from './records';
import { readCopy, recoverFiles, unlisted } from './recovery';
import type { Shelf } from './shelf';
import type { Snapshots } from './snapshots';

/** What iOS's own atomic write leaves beside its target when the app dies. */
const SYSTEM_TEMPORARY = /^\.dat|\.sb-/;

async function removeOldScratch(shelf: Shelf): Promise<void> {
  for (const name of await shelf.storage.list('')) {
    if (SYSTEM_TEMPORARY.test(name)) await shelf.storage.delete(name);
  }
  for (const name of await shelf.storage.list(SCRATCH_FOLDER)) {
    const folder = `${SCRATCH_FOLDER}/${name}`;
    if (!shelf.isOwnScratch(folder)) await shelf.storage.delete(folder);
  }
}

async function removeOtherGenerations(
  { storage, generation }: Shelf,
  snapshots: Snapshots,
): Promise<void> {
  for (const other of (await storage.list(LIBRARY_FOLDER)).map(Number)) {
    if (other < generation) await snapshots.retire(folderOf(other));
    if (!(other > generation)) continue;
    // Without its copy of the list, a half-removed folder cannot be taken for the library.
    await storage.delete(pathIn(other, COPY_NAME));
    await storage.delete(folderOf(other));
  }
}

/** Only a file that the journal shows never finished arriving is removed. Any other is listed. */
async function settleUnlisted(
  shelf: Shelf,
  arrivals: readonly Mark[],
  batch: Batch,
): Promise<void> {
  const { storage, generation } = shelf;
  const stems = new Set(arrivals.map(({ file }) => file));
  const isUnfinished = (name: string): boolean => stems.has(name.slice(0, name.indexOf('.')));
  const names = await storage.list(folderOf(generation));
  const arriving = new Set([...batch.added.values()].map((item) => item.storagePath));
  const strays = unlisted(shelf, names).filter((name) => !arriving.has(pathIn(generation, name)));

  const waste = names
    .filter((name) => SYSTEM_TEMPORARY.test(name))
    .concat(strays.filter(isUnfinished));
  for (const name of waste) await storage.delete(pathIn(generation, name));
  for (const { path } of arrivals) await storage.delete(path);
  const lost = strays.filter((name) => !isUnfinished(name));
  for (const item of await recoverFiles(shelf, lost)) batch.add(item);
}

async function isCopyStale({ storage, generation, settings, list }: Shelf): Promise<boolean> {
  const copy = await readCopy(storage, generation);
  if (copy === null) return list.ordered.length > 0;
  return copy !== writeRecord({ generation, settings, items: list.ordered });
}

/** Clears up after the last run. It reads whole folders, so it waits until the first screen is up. */
export async function tidy(
  shelf: Shelf,
  writer: ListWriter,
  snapshots: Snapshots,
  arrivals: readonly Mark[],
): Promise<void> {
  await removeOldScratch(shelf);
  await writer.commit(async (batch) => {
    await removeOtherGenerations(shelf, snapshots);
    await settleUnlisted(shelf, arrivals, batch);
    if (await isCopyStale(shelf)) writer.writeLater();
  });
}
