import type { Serial } from '../async/serial';

/** A copy that takes longer than this ends the batch before it. */
const MAX_GAP_MS = 150;
const MAX_BATCH_SIZE = 50;

interface Batch {
  readonly resolvers: (() => void)[];
}

/**
 * Adding a file rewrites the whole item list, and files that are added together share that write.
 * The returned function holds each copied file's `task`, and starts a whole batch of them at once.
 */
export function createBatchBarrier(
  copyQueue: Serial,
): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let openBatch: Batch | undefined;
  let gapTimer: ReturnType<typeof setTimeout> | undefined;
  let runningCount = 0;

  function releaseBatch(batch: Batch): void {
    if (openBatch !== batch) return;
    openBatch = undefined;
    clearTimeout(gapTimer);
    for (const resolve of batch.resolvers) resolve();
  }

  /** A running batch slows the copies down, so no gap is measured until it ends. */
  function restartGapTimer(): void {
    const batch = openBatch;
    clearTimeout(gapTimer);
    if (batch && runningCount === 0) gapTimer = setTimeout(() => releaseBatch(batch), MAX_GAP_MS);
  }

  function startBatch(): Batch {
    const batch: Batch = { resolvers: [] };
    void copyQueue(() => Promise.resolve(releaseBatch(batch)));
    return batch;
  }

  function joinBatch(resolve: () => void): void {
    openBatch ??= startBatch();
    openBatch.resolvers.push(resolve);
    if (openBatch.resolvers.length === MAX_BATCH_SIZE) releaseBatch(openBatch);
    else restartGapTimer();
  }

  return async (task) => {
    await new Promise<void>(joinBatch);
    runningCount++;
    try {
      return await task();
    } finally {
      runningCount--;
      restartGapTimer();
    }
  };
}
