import type { Serial } from '../async/serial';

/** A copy that takes longer than this ends the batch before it. */
const MAX_GAP_MS = 150;
const MAX_BATCH_SIZE = 50;

interface Batch {
  readonly resolvers: (() => void)[];
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Adding a file rewrites the whole item list, and files that are added together share that write.
 * Each copied file awaits the returned function, which resolves for a whole batch at once.
 */
export function createBatchBarrier(copyQueue: Serial): () => Promise<void> {
  let openBatch: Batch | undefined;

  function releaseBatch(batch: Batch): void {
    if (openBatch !== batch) return;
    openBatch = undefined;
    clearTimeout(batch.timer);
    for (const resolve of batch.resolvers) resolve();
  }

  function startBatch(): Batch {
    const batch: Batch = { resolvers: [] };
    void copyQueue(() => Promise.resolve(releaseBatch(batch)));
    return batch;
  }

  return () =>
    new Promise((resolve) => {
      const batch = (openBatch ??= startBatch());
      batch.resolvers.push(resolve);
      clearTimeout(batch.timer);
      batch.timer = setTimeout(() => releaseBatch(batch), MAX_GAP_MS);
      if (batch.resolvers.length === MAX_BATCH_SIZE) releaseBatch(batch);
    });
}
