import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { inspectBackup, type OpenBackup } from '@foxleaf/core/backup/inspectBackup';
import type { Progress, Watcher } from '@foxleaf/core/backup/job';
import { type Problem, problemOf } from '@foxleaf/core/backup/problems';
import { restoreBackup, type RestoreMode } from '@foxleaf/core/backup/restoreBackup';
import type { RestoreOutcome } from '@foxleaf/core/library/library';
import { countLabel } from '@foxleaf/core/text/labels';

import { usePlaceStore, whenLeaving } from './placeStore';
import { services } from './services';
import { attempt, toast } from './toastStore';

type RestoreRun =
  | { readonly step: 'idle' }
  | { readonly step: 'working'; readonly progress: Progress; readonly backup?: OpenBackup }
  | { readonly step: 'preview'; readonly backup: OpenBackup }
  | { readonly step: 'done'; readonly mode: RestoreMode; readonly outcome: RestoreOutcome }
  | { readonly step: 'failed'; readonly problem: Problem };

const IDLE: RestoreRun = { step: 'idle' };

export const useRestoreStore = create<{ readonly run: RestoreRun }>(() => ({ run: IDLE }));

const show = (run: RestoreRun): void => useRestoreStore.setState({ run });
const isWatched = (): boolean => usePlaceStore.getState().screen === 'Restore';

let running: AbortController | undefined;

function startWatching(backup?: OpenBackup): Watcher {
  running?.abort();
  const { signal } = (running = new AbortController());
  return { signal, onProgress: (progress) => show({ step: 'working', progress, backup }) };
}

export function cancelRestore(): void {
  running?.abort();
  const { run } = useRestoreStore.getState();
  // The system's copy of the chosen file cannot be stopped, so nobody waits for it.
  if (run.step === 'working' && !run.backup) show(IDLE);
}

function startOver(): void {
  cancelRestore();
  const { run } = useRestoreStore.getState();
  if (run.step === 'preview') void run.backup.close();
  if (run.step !== 'working') show(IDLE);
}

export function connectRestoreStore(): Unsubscribe {
  show(IDLE);
  // A Replace that went on out of sight would wipe whatever the user wrote meanwhile.
  const undo = [whenLeaving('Restore', startOver), startOver];
  return () => undo.forEach((step) => step());
}

export async function chooseBackupFile(): Promise<void> {
  const { device, library } = services();
  const pick = () => device.pickers.files('backup');
  const [file] = (await attempt(pick, "Couldn't get that file. Try again.")) ?? [];
  if (!file) return;
  startOver();
  try {
    const backup = await inspectBackup(library, file, startWatching());
    if (backup) show({ step: 'preview', backup });
  } catch (error) {
    show({ step: 'failed', problem: problemOf(error, "Couldn't read that file") });
  }
}

export async function restore(mode: RestoreMode): Promise<void> {
  const { run } = useRestoreStore.getState();
  if (run.step !== 'preview') return;
  const { backup } = run;
  try {
    const outcome = await restoreBackup(services().library, backup, mode, startWatching(backup));
    if (!outcome && isWatched()) return show(run);
    if (!outcome) toast('Restore cancelled. Nothing was changed.');
    else if (isWatched()) show({ step: 'done', mode, outcome });
    else toast(`${countLabel(outcome.added.length, 'item')} restored`, 'success');
  } catch (error) {
    const problem = problemOf(error, "Couldn't restore this backup");
    if (isWatched()) show({ step: 'failed', problem });
    else toast(`${problem.message}. Nothing was changed.`, 'error');
  }
  if (!isWatched()) show(IDLE);
  await backup.close();
}
