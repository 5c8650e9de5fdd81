import { Catalogue } from './catalogue';
import { stampOf } from './entry';
import { extractNext } from './extraction';
import { Query } from './query';
import type { SearchIndex } from './searchIndex';
import { createSnippets } from './snippets';
import { Upkeep } from './upkeep';
import { createSerial } from '../async/serial';
import type { Library } from '../library/library';

/** Leaves room, within 128 MB, for the shards that are being read or written. */
const MEMORY_BYTES = 120 * 1024 * 1024;

/** Returns at once. Past `memoryBytes`, each search reads the remaining text from disk. */
export function openSearchIndex(library: Library, memoryBytes = MEMORY_BYTES): SearchIndex {
  const catalogue = new Catalogue(library, memoryBytes);
  const upkeep = new Upkeep(catalogue);
  const extractions = createSerial();

  return {
    ready: catalogue.topLoaded,
    summary: (id) => catalogue.entries.get(id),
    getCachedEncoding(id) {
      const item = library.item(id);
      const entry = catalogue.entries.get(id);
      const isCurrent = item !== undefined && entry?.stamp === stampOf(item);
      return isCurrent ? entry.encoding : undefined;
    },
    subscribe: catalogue.changes.subscribe,

    async search(text, options = {}) {
      const query = new Query(catalogue, text, options);
      const results = await query.run();
      if (query.mended) upkeep.writeSoon();
      return results;
    },
    snippet: createSnippets(catalogue),

    waitingCount: () => catalogue.waiting.size,
    extractNext: (source) => extractions(() => extractNext(catalogue, source)),

    flush: () => upkeep.flush(),
    close: () => upkeep.close(),
  };
}
