import { createPacer } from '../async/pacing';
import type { Item } from '../items/item';

/** The stretch of the progress bar, in percent, that each stage fills. */
const STAGES = {
  preparing: [0, 5],
  packing: [5, 65],
  checking: [65, 92],
  delivering: [92, 100],
  fetching: [0, 95],
  unpacking: [0, 92],
  finishing: [92, 100],
} as const;

/** Opening a file takes about as long as moving this many bytes. */
export const FILE_WORK = 16 * 1024;

export type Stage = keyof typeof STAGES;

export interface Progress {
  readonly stage: Stage;
  /** Of the whole job. */
  readonly percent: number;
}

export interface Watcher {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
}

export const totalBytes = (items: readonly Item[]): number =>
  items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

export const workOf = (items: readonly Item[]): number =>
  totalBytes(items) + items.length * FILE_WORK;

/** The steps of a long task. Each reports progress, lets the screen draw, and heeds Cancel. */
export class Job {
  private readonly pace = createPacer();
  private progress: Progress = { stage: 'preparing', percent: 0 };
  private done = 0;
  private total = 0;

  constructor(private readonly watcher: Watcher) {}

  begin(stage: Stage, total = 0): void {
    this.stopIfCancelled();
    [this.done, this.total] = [0, total];
    this.report({ stage, percent: STAGES[stage][0] });
  }

  reach(done: number): void {
    this.done = done;
    const { stage } = this.progress;
    const [from, to] = STAGES[stage];
    const percent = from + Math.floor((to - from) * Math.min(1, this.total && done / this.total));
    if (percent !== this.progress.percent) this.report({ stage, percent });
  }

  advance(work: number): Promise<void> {
    this.stopIfCancelled();
    this.reach(this.done + work);
    return this.pace();
  }

  stopIfCancelled(): void {
    if (this.watcher.signal?.aborted) throw new Error('Cancelled');
  }

  private report(progress: Progress): void {
    this.progress = progress;
    if (!this.watcher.signal?.aborted) this.watcher.onProgress?.(progress);
  }
}

/** Null when the job was cancelled. */
export async function runJob<Result>(
  watcher: Watcher,
  task: (job: Job) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await task(new Job(watcher));
  } catch (error) {
    if (watcher.signal?.aborted) return null;
    throw error;
  }
}
