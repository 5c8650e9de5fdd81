import { Directory, File } from 'expo-file-system';

import type { DeliveredFile, PickedFolder } from '@foxleaf/core/storage/picked';

import { hasCode } from './nativeError';
import { fileAt } from './sandbox';

/**
 * `copy` does not say where its result is, and the URI of a file in an Android cloud folder holds
 * an id in place of the name. So the result is the file of that type that was not there before.
 */
async function deliver(source: File, folder: Directory): Promise<DeliveredFile> {
  const before = new Set(folder.list().map(({ uri }) => uri));
  const findCopy = (): File | undefined => {
    const added = folder
      .list()
      .filter((entry) => entry instanceof File)
      .filter((file) => !before.has(file.uri) && file.type === source.type);
    return added.length === 1 ? added[0] : added.find(({ name }) => name === source.name);
  };

  try {
    await source.copy(folder);
  } catch (error) {
    findCopy()?.delete();
    throw error;
  }
  const copy = findCopy();
  if (!copy) throw new Error('The folder does not list the copy');
  return { size: copy.size ?? 0, delete: () => new Promise((resolve) => resolve(copy.delete())) };
}

export async function pickFolder(): Promise<PickedFolder | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return {
      fileNames: () => new Promise((resolve) => resolve(folder.list().map(({ name }) => name))),
      receive: async (path) => deliver(fileAt(path), folder),
    };
  } catch (error) {
    // Android's code, then iOS's.
    if (hasCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
    throw error;
  }
}
