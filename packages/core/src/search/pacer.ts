import { createPacer, type Pace } from '../async/pacing';

/** Short, because the index works while the user types, and one step may take in a 2 MB text. */
const SLICE_MS = 12;

export const createIndexPacer = (): Pace => createPacer(SLICE_MS);
