import { createPacer, type Pace } from '../async/pacing';

/** Short, because indexing runs while the user types, and one step may process a 2 MB text. */
const SLICE_MS = 12;

export const createIndexPacer = (): Pace => createPacer(SLICE_MS);
