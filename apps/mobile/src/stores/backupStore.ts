import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { createBackup, type FinishedBackup } from '@foxleaf/core/backup/createBackup';
import {
  type History,
  type HistoryKeeper,
  keepHistory,
  NO_HISTORY,
} from '@foxleaf/core/backup/history';
import type { Progress } from '@foxleaf/core/backup/job';
import { namesOf, type Problem, problemOf } from '@foxleaf/core/backup/problems';

import { usePlaceStore, whenLeaving } from './placeStore';
import { services } from './services';
import { attempt, toast } from './toastStore';
import { version } from '../../package.json';

type BackupRun =
  | { readonly step: 'idle' }
  | { readonly step: 'working'; readonly progress: Progress }
  | { readonly step: 'done'; readonly backup: FinishedBackup }
  | { readonly step: 'failed'; readonly problem: Problem };

interface BackupState extends History {
  readonly run: BackupRun;
}

const IDLE: BackupRun = { step: 'idle' };

export const useBackupStore = create<BackupState>(() => ({ ...NO_HISTORY, run: IDLE }));

const show = (run: BackupRun): void => useBackupStore.setState({ run });
const isWorking = (): boolean => useBackupStore.getState().run.step === 'working';
const isWatched = (): boolean => usePlaceStore.getState().screen === 'Backup';

let history: HistoryKeeper;
let running: AbortController | undefined;

export function connectBackupStore(): Unsubscribe {
  useBackupStore.setState(useBackupStore.getInitialState());
  history = keepHistory(services().library, (latest) => useBackupStore.setState(latest));
  const undo = [history.stop, whenLeaving('Backup', () => isWorking() || show(IDLE)), cancelBackup];
  return () => undo.forEach((step) => step());
}

/** Bad news also stays on the screen, for whoever missed the toast. */
function announce({ unreadable }: FinishedBackup): void {
  if (unreadable.length > 0) {
    return toast(`The backup lacks ${namesOf(unreadable)}, which couldn't be read`, 'error');
  }
  toast('Backup complete', 'success');
  show(IDLE);
}

/** The backup goes on if the user leaves the screen, and a toast then tells how it ended. */
export async function backUpNow(): Promise<void> {
  const { device, library, drafts } = services();
  const folder = await attempt(device.pickers.folder, "Couldn't open that folder. Try another.");
  if (!folder || isWorking()) return;

  const { signal } = (running = new AbortController());
  const onProgress = (progress: Progress): void => show({ step: 'working', progress });
  onProgress({ stage: 'preparing', percent: 0 });
  try {
    const order = { library, drafts, folder, appVersion: version };
    const backup = await createBackup({ ...order, signal, onProgress });
    if (!backup) return;
    await history.noteBackup(backup.createdAt);
    show({ step: 'done', backup });
    if (!isWatched()) announce(backup);
  } catch (error) {
    const problem = problemOf(error, "Couldn't write the backup");
    show({ step: 'failed', problem });
    if (!isWatched()) toast(`Backup failed. ${problem.message}`, 'error');
  }
}

export function cancelBackup(): void {
  running?.abort();
  show(IDLE);
}

export const dismissReminder = (): Promise<void> => history.dismissReminder();
