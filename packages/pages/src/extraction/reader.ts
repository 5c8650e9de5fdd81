/** A file that stays with the app. */
export interface RemoteFile {
  readonly size: number;
  read(from: number, to: number): Promise<Uint8Array>;
}

export interface PagedText {
  readonly pageCount: number;
  /** From 0. */
  page(index: number): Promise<string>;
  close(): Promise<void>;
}

/** Rejects when the file is damaged. */
export type Reader = (file: RemoteFile) => Promise<PagedText | 'locked'>;
