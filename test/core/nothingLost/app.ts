import { fileNameOf } from '@foxleaf/core/items/item';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';

import { launch } from '../../support/library';

export async function startApp(storage) {
  const library = await launch(storage);
  return { storage, library, drafts: createDrafts(library) };
}

/** All that a user could see, keyed by file name. It also checks each size against its file. */
export function contentsOf({ library, storage }) {
  const items = {};
  for (const item of library.items()) {
    expect(item.sizeBytes).toBe(storage.bytesAt(item.storagePath).length);
    expect(items[fileNameOf(item)]).toBeUndefined();
    items[fileNameOf(item)] = { text: storage.textAt(item.storagePath), pinned: item.pinned };
  }
  return { items, settings: library.settings() };
}

/** The same for a model. */
export function contentsIn({ items, settings }) {
  const entries = [...items.values()].map(({ fileName, ...rest }) => [fileName, rest]);
  return { items: Object.fromEntries(entries), settings };
}

/** Starts the app on what a killed one left, and checks that no temporary file outlives that. */
export async function nextLaunch(storage) {
  const app = await startApp(storage.clone());
  await app.library.flush();
  const listed = app.library.items().map((item) => item.storagePath);
  const others = app.storage.paths().filter((path) => !listed.includes(path));
  expect(others.join()).toMatch(/^(library\/\d+\/items\.json)?$/);
  return app;
}
