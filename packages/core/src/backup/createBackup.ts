import dayjs from 'dayjs';

import { type Job, runJob, totalBytes, type Watcher } from './job';
import { pack, type Packed } from './packing';
import { checkSpace, problems } from './problems';
import { foldName, numberedName } from '../items/names';
import type { Library } from '../library/library';
import type { Drafts } from '../saving/draft';
import type { PickedFolder } from '../storage/picked';
import { discard } from '../storage/writing';

interface BackupOrder extends Watcher {
  readonly library: Library;
  readonly drafts: Drafts;
  readonly folder: PickedFolder;
  readonly appVersion: string;
}

export interface FinishedBackup extends Packed {
  readonly fileName: string;
  /** Whatever was saved before this moment is in it. */
  readonly createdAt: number;
}

async function saveDrafts({ library, drafts }: BackupOrder): Promise<void> {
  if (await drafts.saveAll()) return;
  await checkSpace(library.storage, totalBytes(library.items()));
  const states = drafts.states();
  const isUnsaved = (id: string): boolean => !['idle', 'saved'].includes(states[id] ?? 'idle');
  throw problems.unsaved(library.items().filter(({ id }) => isUnsaved(id)));
}

/** To the second, because a cloud folder on Android does not tell the names that it holds. */
async function freeFileName(folder: PickedFolder, createdAt: number): Promise<string> {
  const names = await folder.fileNames().catch(() => {
    throw problems.folderRefused();
  });
  const taken = new Set(names.map(foldName));
  const stem = `foxleaf-backup-${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}`;
  return `${numberedName(stem, (name) => taken.has(`${name}.zip`))}.zip`;
}

async function deliver({ library, folder }: BackupOrder, job: Job, path: string, size: number) {
  job.begin('delivering');
  const copy = await folder.receive(path).catch(async () => {
    // The folder may be on this device's own disk.
    await checkSpace(library.storage, size);
    throw problems.folderRefused();
  });
  try {
    job.stopIfCancelled();
    if (copy.size !== size) throw problems.partlyDelivered();
  } catch (error) {
    await copy.delete().catch(() => undefined);
    throw error;
  }
}

/** Null when cancelled. Then, and after a failure, the folder is left as it was. */
export function createBackup(order: BackupOrder): Promise<FinishedBackup | null> {
  const { library, folder, appVersion } = order;
  const files = library.storage;
  return runJob(order, async (job) => {
    await saveDrafts(order);
    const createdAt = Date.now();
    const snapshot = await library.snapshot();
    const staging = library.scratchPath();
    try {
      const fileName = await freeFileName(folder, createdAt);
      const path = `${staging}/${fileName}`;
      const packed = await pack({ files, path, snapshot, job, createdAt, appVersion });
      await deliver(order, job, path, packed.size);
      return { ...packed, fileName, createdAt };
    } finally {
      await snapshot.release();
      await discard(files, staging);
    }
  });
}
