import type { ByteRange, Storage } from '@foxleaf/core/storage/storage';

import { database, type FileEntry, type Files, type Piece, withFiles } from './database';

/** A Blob costs a file of its own, which pays only for large content. */
const BLOB_FROM_BYTES = 256 * 1024;

const inside = (folder: string): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

function pieceOf(content: string | Uint8Array): Piece {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return bytes.length < BLOB_FROM_BYTES ? new Uint8Array(bytes) : new Blob([bytes as BlobPart]);
}

async function entryAt(files: Files<'readonly' | 'readwrite'>, path: string): Promise<FileEntry> {
  const entry = await files.objectStore('files').get(path);
  if (!entry) throw new Error(`No such file: ${path}`);
  return entry;
}

async function unlink(files: Files<'readwrite'>, path: string): Promise<void> {
  const { content } = (await files.objectStore('files').get(path)) ?? {};
  if (!content) return;
  await Promise.all([
    files.objectStore('files').delete(path),
    files.objectStore('pieces').delete(IDBKeyRange.bound([content, 0], [content, Infinity])),
  ]);
}

async function extend(files: Files<'readwrite'>, path: string, piece: Piece, old?: FileEntry) {
  const added = piece instanceof Blob ? piece.size : piece.length;
  const content = old?.content ?? crypto.randomUUID();
  const size = (old?.size ?? 0) + added;
  await Promise.all([
    files.objectStore('files').put({ content, size, modifiedAt: Date.now() }, path),
    added > 0 && files.objectStore('pieces').put(piece, [content, size]),
  ]);
}

const write = (path: string, piece: Piece): Promise<void> =>
  withFiles('readwrite', async (files) => {
    await unlink(files, path);
    await extend(files, path, piece);
  });

function piecesAt(path: string, range?: ByteRange): Promise<Piece[]> {
  return withFiles('readonly', async (files) => {
    const { content, size } = await entryAt(files, path);
    const start = range?.start ?? 0;
    const end = Math.min(size, start + (range?.length ?? size));
    const pieces: Piece[] = [];
    const rest = IDBKeyRange.bound([content, start], [content, Infinity], true);
    for await (const { key, value } of files.objectStore('pieces').iterate(rest)) {
      const offset = key[1] - (value instanceof Blob ? value.size : value.length);
      pieces.push(value.slice(Math.max(0, start - offset), end - offset));
      if (key[1] >= end) break;
    }
    return pieces;
  });
}

export async function blobAt(path: string, type?: string): Promise<Blob> {
  return new Blob(await piecesAt(path), { type });
}

/** The phone's key-value store and sandbox, in IndexedDB. */
export const storage: Storage = {
  get: async (key) => (await (await database).get('values', key)) ?? null,
  set: async (key, value) => void (await (await database).put('values', value, key)),
  remove: async (key) => (await database).delete('values', key),

  atomicCall: 'rename',
  async list(folder) {
    const paths = await (await database).getAllKeys('files', folder ? inside(folder) : null);
    const depth = folder ? folder.split('/').length : 0;
    return [...new Set(paths.flatMap((path) => path.split('/')[depth] ?? []))];
  },
  async stat(path) {
    const entry = await (await database).get('files', path);
    return entry ? { size: entry.size, modifiedAt: entry.modifiedAt } : null;
  },
  async read(path, range) {
    const pieces = await piecesAt(path, range);
    if (pieces.length === 1 && pieces[0] instanceof Uint8Array) return pieces[0];
    return new Uint8Array(await new Blob(pieces).arrayBuffer());
  },
  writeFile: (path, content) => write(path, pieceOf(content)),
  append(path, bytes) {
    const piece = pieceOf(bytes);
    return withFiles('readwrite', async (files) =>
      extend(files, path, piece, await files.objectStore('files').get(path)),
    );
  },
  copy: async (from, to) => write(to, await blobAt(from)),
  rename: (from, to) =>
    withFiles('readwrite', async (files) => {
      const entry = await entryAt(files, from);
      await Promise.all([files.objectStore('files').delete(from), unlink(files, to)]);
      await files.objectStore('files').put(entry, to);
    }),
  delete: (path) =>
    withFiles('readwrite', async (files) => {
      const paths = [path, ...(await files.objectStore('files').getAllKeys(inside(path)))];
      await Promise.all(paths.map((each) => unlink(files, each)));
    }),
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
