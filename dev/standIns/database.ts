import { type DBSchema, type IDBPTransaction, openDB } from 'idb';

import type { FileFacts } from '@foxleaf/core/storage/storage';

export type Piece = Blob | Uint8Array<ArrayBuffer>;

/** Content is named apart from the path, so that a rename moves no bytes. */
export interface FileEntry extends FileFacts {
  readonly content: string;
}

interface Schema extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: FileEntry };
  /** An append adds one piece, and a range reads only the pieces that it covers. */
  pieces: { key: [content: string, end: number]; value: Piece };
}

export type Files<Mode extends IDBTransactionMode> = IDBPTransaction<
  Schema,
  ('files' | 'pieces')[],
  Mode
>;

export const database = openDB<Schema>('foxleaf', 1, {
  upgrade(created) {
    for (const store of ['values', 'files', 'pieces'] as const) created.createObjectStore(store);
  },
});

export async function withFiles<Mode extends 'readonly' | 'readwrite', Result>(
  mode: Mode,
  task: (files: Files<Mode>) => Promise<Result>,
): Promise<Result> {
  const transaction = (await database).transaction(['files', 'pieces'], mode);
  const [result] = await Promise.all([task(transaction), transaction.done]);
  return result;
}
