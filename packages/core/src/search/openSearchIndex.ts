import { Catalogue } from './catalogue';
import { extractNext } from './extraction';
import { Query } from './query';
import type { SearchIndex } from './searchIndex';
import { readSnippet } from './snippet';
import { Upkeep } from './upkeep';
import { createPacer } from '../async/pacing';
import { createSerial } from '../async/serial';
import type { Library } from '../library/library';
import { fold } from '../text/fold';

/** Leaves room, within 128 MB, for the shards that are being read or written. */
const MEMORY_BYTES = 120 * 1024 * 1024;

/** Returns at once. Past `memoryBytes`, each search reads the remaining text from disk. */
export function openSearchIndex(library: Library, memoryBytes = MEMORY_BYTES): SearchIndex {
  const catalogue = new Catalogue(library, memoryBytes);
  const upkeep = new Upkeep(catalogue);
  const extractions = createSerial();
  const snippets = createSerial();
  const snippetPace = createPacer();

  return {
    ready: catalogue.topLoaded,
    summary: (id) => catalogue.entries.get(id),
    subscribe: catalogue.changes.subscribe,

    async search(text, options = {}) {
      const query = new Query(catalogue, fold(text).trim(), options);
      const results = await query.run();
      if (query.mended) upkeep.writeSoon();
      return results;
    },
    snippet: (hit) => snippets(() => readSnippet(catalogue, hit, snippetPace)).catch(() => null),

    waitingCount: () => catalogue.waiting.size,
    extractNext: (source) => extractions(() => extractNext(catalogue, source)),

    flush: () => upkeep.flush(),
  };
}
