import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, type File, type FileHandle, FileMode } from 'expo-file-system';
import * as Legacy from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { withContinuationRows } from '@foxleaf/core/storage/rows';
import type { Storage } from '@foxleaf/core/storage/storage';

import { fileAt, fileToWrite, uriOf } from './sandbox';

function withHandle<Result>(file: File, mode: FileMode, task: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/** On a full disk `File.write` can stop short in silence on Android, and crash iOS if it appends. */
function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
  return new Promise((resolve) => {
    const file = fileToWrite(path);
    if (!file.exists) file.create();
    resolve(withHandle(file, mode, (handle) => handle.writeBytes(bytes)));
  });
}

/**
 * The legacy calls run off the JS thread, and only they replace a file in one step. They share one
 * queue, so a long copy uses the newer API and cannot hold up a save.
 */
export const storage: Storage = {
  ...withContinuationRows({
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  }),

  atomicCall: Platform.OS === 'ios' ? 'writeFile' : 'rename',
  async list(folder) {
    const uri = uriOf(folder);
    return new Directory(uri).exists ? Legacy.readDirectoryAsync(uri) : [];
  },
  async stat(path) {
    const info = await Legacy.getInfoAsync(uriOf(path));
    if (!info.exists || info.isDirectory) return null;
    return { size: info.size, modifiedAt: Math.round(info.modificationTime * 1000) };
  },
  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    return withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = range.start;
      return handle.readBytes(range.length);
    });
  },
  async writeFile(path, content) {
    if (typeof content !== 'string') return writeBytes(path, content, FileMode.Truncate);
    return Legacy.writeAsStringAsync(fileToWrite(path).uri, content);
  },
  append: (path, bytes) => writeBytes(path, bytes, FileMode.Append),
  copy: async (from, to) => fileAt(from).copy(fileToWrite(to), { overwrite: true }),
  rename: async (from, to) => Legacy.moveAsync({ from: uriOf(from), to: fileToWrite(to).uri }),
  delete: async (path) => Legacy.deleteAsync(uriOf(path), { idempotent: true }),
  freeSpace: () => Legacy.getFreeDiskStorageAsync(),
};
