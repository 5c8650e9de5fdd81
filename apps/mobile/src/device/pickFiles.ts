import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from '@foxleaf/core/storage/picked';

import { newId } from './newId';
import type { Pickers } from './parts';
import { barePathOf, fileToWrite } from './sandbox';

type Source = Pick<PickedFile, 'needsNoSpace' | 'copyTo' | 'discard'>;

const waitingRoom = new Directory(Paths.cache, 'picked');

/** expo-file-system would either queue saves behind this copy, or take 0 bytes from a cloud app. */
const fromProvider = (uri: string): Source => ({
  copyTo: async (path) => void (await BlobUtil.fs.cp(uri, barePathOf(fileToWrite(path).uri))),
  discard: () => Promise.resolve(),
});

/** The picker has made a copy already, in a folder that iOS may empty within a minute. */
async function fromInbox(uri: string): Promise<Source> {
  const copy = new File(uri);
  try {
    waitingRoom.create({ idempotent: true });
    await copy.move(new File(waitingRoom, newId()));
  } catch {
    // The other picks go on. `copyTo` tries this one again, and reports it.
  }
  const waitingAt = copy.uri;
  return {
    needsNoSpace: true,
    copyTo: async (path) => new File(waitingAt).move(fileToWrite(path)),
    discard: () => deleteAsync(waitingAt, { idempotent: true }),
  };
}

async function picked({ uri, name, size, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  const source = Platform.OS === 'ios' ? await fromInbox(uri) : fromProvider(uri);
  return { name, size: size ?? null, mimeType: mimeType ?? null, ...source };
}

export const pickFiles: Pickers['files'] = async (wanted) => {
  const { assets } = await getDocumentAsync({
    // Cloud apps give a zip many types, so a filter could hide a backup.
    type: wanted === 'picture' ? 'image/*' : '*/*',
    multiple: wanted === 'any',
    // Its own copying shows no progress, and one failure there would reject the whole pick.
    copyToCacheDirectory: false,
  });
  return Promise.all((assets ?? []).map(picked));
};

/** Picks are left over only if the app was killed during an import. */
export const dropOldPicks = (): Promise<void> => deleteAsync(waitingRoom.uri, { idempotent: true });
