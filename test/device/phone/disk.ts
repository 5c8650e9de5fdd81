import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { Platform } from 'react-native';

export const IOS = Platform.OS === 'ios';

/** With a space, as in a simulator's path, to catch a URI that is decoded twice or never. */
const HOME = '/data/My Apps/foxleaf';
export const DOCUMENTS = `${HOME}/documents`;
export const CACHE = `${HOME}/cache`;

export const coded = (code, message = code) => Object.assign(new Error(message), { code });

export const uriAt = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** A `content:` URI is its own key on the disk. */
export function pathAt(uri) {
  const trimmed = uri.replace(/\/$/, '');
  return uri.startsWith('content:') ? trimmed : decodeURIComponent(new URL(trimmed).pathname);
}

/** The phone's file system. As there, a file needs its folder, and a full disk keeps what fitted. */
export const disk = {
  files: new Map(),
  folders: new Set(),
  capacity: 0,

  erase() {
    disk.files.clear();
    disk.folders.clear();
    disk.capacity = 2 ** 35;
    [DOCUMENTS, CACHE].forEach(disk.makeFolders);
  },
  makeFolders(path) {
    for (let each = path; each.length > 1; each = posix.dirname(each)) disk.folders.add(each);
  },
  free: () =>
    [...disk.files.values()].reduce((left, { bytes }) => left - bytes.length, disk.capacity),
  children(folder) {
    if (!disk.folders.has(folder)) throw new Error(`No such folder: ${folder}`);
    return [...disk.folders, ...disk.files.keys()].filter((path) => posix.dirname(path) === folder);
  },
  read(path) {
    if (!disk.files.has(path)) throw new Error(`No such file: ${path}`);
    return disk.files.get(path).bytes;
  },
  place(path, file) {
    if (!disk.folders.has(posix.dirname(path))) throw new Error(`No folder for ${path}`);
    if (Buffer.byteLength(posix.basename(path)) > 255) throw new Error('File name too long');
    disk.files.set(path, file);
  },
  write(path, content) {
    disk.files.delete(path);
    const wanted = Buffer.from(content);
    const bytes = wanted.subarray(0, disk.free());
    disk.place(path, { bytes, modifiedAt: Date.now() });
    // Neither platform gives this failure a code, and iOS words it in the user's language.
    if (bytes.length < wanted.length) throw new Error('Das Volume ist voll.');
  },
  move(from, to) {
    disk.read(from);
    disk.place(to, disk.files.get(from));
    disk.files.delete(from);
  },
  remove(path) {
    const within = [...disk.folders, ...disk.files.keys()].filter((each) =>
      `${each}/`.startsWith(`${path}/`),
    );
    within.forEach((each) => disk.files.delete(each) || disk.folders.delete(each));
    return within.length > 0;
  },
};

disk.erase();
