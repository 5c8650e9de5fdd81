export interface ByteRange {
  readonly start: number;
  readonly length: number;
}

export interface FileFacts {
  readonly size: number;
  readonly modifiedAt: number;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** All or nothing, whatever the value's length. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Paths are relative to the app's sandbox. A call that writes makes the folders it needs. */
export interface FileStore {
  /**
   * The call that swaps a file's content in one step: `rename` on Android, `writeFile` of a string
   * on iOS. The other one can be interrupted with the old content already gone.
   */
  readonly atomicCall: 'rename' | 'writeFile';
  /** Names of the files and folders directly inside. An absent folder is empty; `''` is the root. */
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  stat(path: string): Promise<FileFacts | null>;
  /** A range that runs past the end gives the bytes that exist. */
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** A string is written as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Makes the file if it is absent. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Moves a file, replacing whatever is at `to`. */
  rename(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. An absent one is no error. */
  delete(path: string): Promise<void>;
  freeSpace(): Promise<number>;
}

export interface Storage extends KeyValueStore, FileStore {}
