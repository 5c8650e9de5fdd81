import { randomUUID } from 'node:crypto';

import { fileNameOf } from '@foxleaf/core/items/item';
import { openLibrary } from '@foxleaf/core/library/openLibrary';
import { DEFAULT_SETTINGS } from '@foxleaf/core/settings/settings';

import { MemoryStorage } from './memoryStorage';
import { detectEncoding } from '../../packages/pages/src/parts/encoding';

export const PLATFORMS = [
  ['Android', 'rename'],
  ['iOS', 'writeFile'],
];

export const launch = (storage = new MemoryStorage()) =>
  openLibrary({
    storage,
    newId: randomUUID,
    detectEncoding: async (bytes) => detectEncoding(bytes),
  });

/** Kills the app, with no chance to flush, and starts it again. */
export const relaunch = (library) => launch(library.storage.restart());

export const save = (library, id, text) => library.saveText(id, { text, lineEnd: '\n' });

export const textOf = async (library, id) => (await library.readText(id)).text;

export const fileNames = (library) => library.items().map(fileNameOf);

export const idOf = (library, name) => library.items().find((item) => item.name === name).id;

export async function addNote(library, name, text, kind = 'markdown') {
  const { id } = await library.createNote(kind);
  await library.rename(id, name);
  await save(library, id, text);
  return library.item(id);
}

export async function addFile(library, fileName, content, mimeType = null) {
  const path = library.scratchPath();
  await library.storage.writeFile(path, content);
  return library.adopt({ path, fileName, mimeType });
}

export const itemLike = (fields) => ({
  id: fields.name,
  kind: 'markdown',
  extension: 'md',
  mimeType: 'text/markdown',
  storagePath: 'library/1/other.md',
  sizeBytes: 0,
  pinned: false,
  pinnedAt: null,
  createdAt: 1_700_000_000_000,
  updatedAt: 1_700_000_000_000,
  lastPosition: 0,
  isTextual: true,
  ...fields,
});

/** An item as a restore hands it to `merge` or `replace`. */
export async function stage(library, fields, content) {
  const path = library.scratchPath();
  await library.storage.writeFile(path, content);
  return { item: itemLike(fields), path };
}

/** A stored library of that many empty notes. */
export function storageHolding(count) {
  const storage = new MemoryStorage();
  const items = Array.from({ length: count }, (_, n) =>
    itemLike({ name: `Note ${n}`, storagePath: `library/1/note-${n}.md`, updatedAt: count - n }),
  );
  const json = JSON.stringify({ version: 1, generation: 1, settings: DEFAULT_SETTINGS, items });
  for (const { storagePath } of items) storage.put(storagePath, new Uint8Array());
  storage.put('library/1/items.json', new Uint8Array(Buffer.from(json)));
  storage.values.set('items', json);
  return storage;
}
