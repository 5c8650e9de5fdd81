import { openSearchIndex } from '@foxleaf/core/search/openSearchIndex';

import { launch } from './library';

export async function launchSearch(storage?, memoryBytes?) {
  const library = await launch(storage);
  return { library, storage: library.storage, index: openSearchIndex(library, memoryBytes) };
}

/** Indexes and writes everything, and starts the app again. */
export async function restartSearch({ library, storage, index }, memoryBytes?) {
  await extractAll(index, barredPages(storage));
  await Promise.all([library.flush(), index.flush()]);
  return launchSearch(storage.restart(), memoryBytes);
}

export const namesOf = (hits) => hits.map(({ item }) => item.name);

export const foundIn = async (index, query, options?) =>
  namesOf((await index.search(query, options)).contents);

/** The first content match's snippet, with its highlight in brackets. */
export async function firstSnippet(index, query) {
  const { before, match, after, page } = await index.snippet(
    (await index.search(query)).contents[0],
  );
  return { text: `${before}[${match}]${after}`, page };
}

/** Plays the hidden page, for files that hold their pages' text with `|` between them. */
export function barredPages(storage) {
  let pages = [];
  return {
    async open(item) {
      pages = storage.textAt(item.storagePath).split('|');
      return 'opened';
    },
    nextPages: async () => pages.splice(0, 2),
  };
}

export async function extractAll(index, source) {
  await index.search('every file is queued by a search');
  while (index.waitingCount() > 0) await index.extractNext(source);
}
