import { Directory, File } from 'expo-file-system';

import type { DeliveredFile, PickedFolder } from '@foxleaf/core/storage/picked';

import { hasCode } from './nativeError';
import { fileAt } from './sandbox';

const only = (files: File[]): File | undefined => (files.length === 1 ? files[0] : undefined);

/**
 * `copy` does not say where its result is. An Android cloud folder gives an id in place of the
 * name, and a type of its own choosing. So the result is looked for among the files that are new.
 */
async function deliver(source: File, folder: Directory): Promise<DeliveredFile> {
  const before = new Set(folder.list().map(({ uri }) => uri));
  const newFiles = (): File[] =>
    folder.list().filter((entry): entry is File => entry instanceof File && !before.has(entry.uri));
  const likeSource = (files: File[]): File | undefined =>
    files.find(({ name }) => name === source.name) ??
    only(files.filter(({ type }) => type && type === source.type));

  try {
    await source.copy(folder);
  } catch (error) {
    // There may be no copy at all, and a new file may be one that has just been synced.
    likeSource(newFiles())?.delete();
    throw error;
  }
  const added = newFiles();
  const copy = only(added) ?? likeSource(added);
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
