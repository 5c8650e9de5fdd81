import JSZip from 'jszip';

import { createBackup } from '@foxleaf/core/backup/createBackup';
import { inspectBackup } from '@foxleaf/core/backup/inspectBackup';
import { problemOf } from '@foxleaf/core/backup/problems';
import { restoreBackup } from '@foxleaf/core/backup/restoreBackup';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';

/** A folder outside the sandbox. `keep` says how much of a file it holds on to. */
export function pickedFolder(storage, keep = (bytes) => bytes) {
  const files = new Map();
  return {
    files,
    fileNames: async () => [...files.keys()],
    async receive(path) {
      const name = path.split('/').pop();
      files.set(name, Buffer.from(keep(await storage.read(path))));
      return { size: files.get(name).length, delete: async () => void files.delete(name) };
    },
  };
}

/** The finished backup with its `bytes`, or null when it was cancelled. */
export async function backUp(library, order = {}) {
  const { folder = pickedFolder(library.storage), drafts = createDrafts(library) } = order;
  const backup = await createBackup({ library, appVersion: '1.0.0', ...order, folder, drafts });
  return backup && { ...backup, bytes: folder.files.get(backup.fileName) };
}

export async function restoreFrom(library, bytes, mode, watcher) {
  const backup = await inspectBackup(library, {
    name: 'backup.zip',
    size: bytes.length,
    copyTo: (path) => library.storage.writeFile(path, bytes),
    discard: async () => {},
  });
  return restoreBackup(library, backup, mode, watcher).finally(backup.close);
}

/** What the user is told of a failure, headline and advice. */
export const messageOf = (task) =>
  task.then(
    () => 'It succeeded',
    (error) => {
      const { message, advice } = problemOf(error, `Unexplained: ${error}`);
      return `${message}: ${advice}`;
    },
  );

/** All that a backup must bring back. */
export const wholeOf = (library) => ({
  settings: library.settings(),
  items: library.items().map(({ storagePath, ...item }) => ({
    ...item,
    content: Buffer.from(library.storage.bytesAt(storagePath)).toString('latin1'),
  })),
});

/** Name to content, as plain jszip reads the archive. */
export async function unzipped(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const pairOf = async (file) => [file.name, await file.async('nodebuffer')];
  return Object.fromEntries(await Promise.all(Object.values(files).map(pairOf)));
}
