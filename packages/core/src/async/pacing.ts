const SLICE_MS = 24;

export function delay(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(() => resolve(), milliseconds));
}

/**
 * Long work awaits the returned function between steps, so that touches and frames get through.
 * It yields with a timer because `setImmediate` is only a microtask on Hermes.
 */
export function createPacer(sliceMs = SLICE_MS): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < sliceMs) return;
    await delay(0);
    sliceStart = Date.now();
  };
}

export type Pace = ReturnType<typeof createPacer>;
