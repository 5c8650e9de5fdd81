import type { OpenBackup } from './inspectBackup';
import { FILE_WORK, type Job, runJob, totalBytes, type Watcher, workOf } from './job';
import { checkSpace } from './problems';
import type { Item } from '../items/item';
import { checkItemLimit } from '../library/adding';
import type { Library, RestoreOutcome, StagedItem } from '../library/library';
import type { FileStore } from '../storage/storage';
import { discard } from '../storage/writing';

export type RestoreMode = 'merge' | 'replace';

/** What an item takes beyond its content: the rest of a disk block, and its lines in the lists. */
const ITEM_OVERHEAD_BYTES = 5 * 1024;

/** Unpacks the wanted items. The others are checked too, so that a damaged backup never seems sound. */
async function stage(
  storage: FileStore,
  { zip, files }: OpenBackup,
  wanted: ReadonlySet<Item>,
  folder: string,
  job: Job,
): Promise<StagedItem[]> {
  const staged: StagedItem[] = [];
  for (const { item, entry } of files) {
    const path = wanted.has(item) ? `${folder}/${staged.length}` : null;
    await job.advance(FILE_WORK);
    await zip.unpack(entry, async (chunk) => {
      if (path) await storage.append(path, chunk);
      await job.advance(chunk.length);
    });
    if (!path) continue;
    if (entry.size === 0) await storage.writeFile(path, '');
    if ((await storage.stat(path))?.size !== entry.size) throw new Error(`${path} is short`);
    staged.push({ item, path });
  }
  return staged;
}

/** Null when cancelled. Then, and after a failure, the library is left as it was. */
export function restoreBackup(
  library: Library,
  backup: OpenBackup,
  mode: RestoreMode,
  watcher: Watcher = {},
): Promise<RestoreOutcome | null> {
  const { storage } = library;
  const { items, settings } = backup.manifest;
  return runJob(watcher, async (job) => {
    job.begin('unpacking', workOf(items));
    const wanted = mode === 'merge' ? items.filter(({ id }) => !library.item(id)) : items;
    if (mode === 'merge') checkItemLimit(library.items().length + wanted.length);
    await checkSpace(storage, totalBytes(wanted) + wanted.length * ITEM_OVERHEAD_BYTES);

    const folder = library.scratchPath();
    try {
      const staged = await stage(storage, backup, new Set(wanted), folder, job);
      job.begin('finishing');
      const outcome = await (mode === 'merge'
        ? library.merge(staged)
        : library.replace(staged, settings));
      return { ...outcome, skipped: items.length - outcome.added.length };
    } catch (error) {
      // Something else may have filled the disk meanwhile.
      await checkSpace(storage, 0);
      throw error;
    } finally {
      await discard(storage, folder);
    }
  });
}
