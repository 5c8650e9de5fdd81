import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import {
  createImporter,
  type Importer,
  type ImportStatus,
  isFinished,
  type RunningImport,
} from '@foxleaf/core/importing/createImporter';
import type { Item } from '@foxleaf/core/items/item';
import { LIMITS } from '@foxleaf/core/limits';
import type { PickedFile } from '@foxleaf/core/storage/picked';
import { countLabel, sizeLabel } from '@foxleaf/core/text/labels';

import { confirm } from './dialogStore';
import { services } from './services';
import { attempt, toast } from './toastStore';

export interface ImportJob extends RunningImport {
  readonly id: string;
  readonly file: PickedFile;
  readonly status: ImportStatus;
}

interface ImportState {
  /** The latest pick, after whatever was still running from earlier ones. */
  readonly jobs: readonly ImportJob[];
}

export const useImportStore = create<ImportState>(() => ({ jobs: [] }));

/** Small files change status hundreds of times a second, and each store update renders the list. */
const STATUS_INTERVAL_MS = 100;

const pendingStatuses = new Map<string, ImportStatus>();
let startImport: Importer;

export function connectImportStore(): Unsubscribe {
  startImport = createImporter(services().library, (fileName, size) =>
    confirm({
      title: `Import a file over ${sizeLabel(LIMITS.unconfirmedImportBytes)}?`,
      message: `Foxleaf's copy of “${fileName}” will take ${sizeLabel(size)} on this device.`,
      verb: 'Import',
    }),
  );
  pendingStatuses.clear();
  useImportStore.setState({ jobs: [] });
  return () => unfinishedJobs().forEach((job) => job.cancel());
}

function unfinishedJobs(): ImportJob[] {
  return useImportStore.getState().jobs.filter(({ status }) => !isFinished(status));
}

async function pick(wanted: 'any' | 'picture'): Promise<PickedFile[]> {
  const { pickers } = services().device;
  return (await attempt(() => pickers.files(wanted), "Couldn't get those files. Try again.")) ?? [];
}

function flushStatuses(): void {
  const jobs = useImportStore.getState().jobs.map((job) => {
    const status = pendingStatuses.get(job.id);
    return status ? { ...job, status } : job;
  });
  pendingStatuses.clear();
  useImportStore.setState({ jobs });
}

function queueStatus(jobId: string, status: ImportStatus): void {
  if (pendingStatuses.size === 0) setTimeout(flushStatuses, STATUS_INTERVAL_MS);
  pendingStatuses.set(jobId, status);
  // A tap gets its response at once.
  if (status.state === 'cancelled') flushStatuses();
}

function startJob(file: PickedFile): ImportJob {
  const id = services().device.newId();
  const running = startImport(file, (status) => queueStatus(id, status));
  return { id, file, status: { state: 'waiting' }, ...running };
}

/** False when nothing was picked. The copies go on after this returns. */
export async function pickAndImport(): Promise<boolean> {
  const files = await pick('any');
  if (files.length === 0) return false;
  useImportStore.setState({ jobs: [...unfinishedJobs(), ...files.map(startJob)] });
  return true;
}

/** Null when nothing was imported. The user has then been told of any failure. */
export async function importPicture(): Promise<Item | null> {
  const [file] = await pick('picture');
  const outcome = file && (await startImport(file).outcome);
  if (outcome?.state === 'failed') toast(outcome.reason, 'error');
  return outcome?.state === 'done' ? outcome.item : null;
}

/** For someone who left the Import screen early: says how the remaining copies end. */
export async function announceUnfinishedImports(): Promise<void> {
  const ended = await Promise.all(
    unfinishedJobs().map(async ({ file, outcome }) => ({ file, ...(await outcome) })),
  );
  const [failure, ...others] = ended.filter((job) => job.state === 'failed');
  const imported = ended.filter(({ state }) => state === 'done').length;
  if (failure) {
    const rest = others.length > 0 ? ` and ${countLabel(others.length, 'other file')}` : '';
    toast(`Couldn't import “${failure.file.name}”${rest}. ${failure.reason}`, 'error');
  } else if (imported > 0) {
    toast(`${countLabel(imported, 'file')} imported`, 'success');
  }
}
