/** A file outside the sandbox that the user chose in the system picker. */
export interface PickedFile {
  /** With its extension, as the system gave it. */
  readonly name: string;
  readonly size: number | null;
  readonly mimeType: string | null;
  /** The picker has made its own copy, which `copyTo` only moves. */
  readonly needsNoSpace?: boolean;
  /** Brings it to a sandbox path without holding it in memory. Cannot report progress or stop. */
  copyTo(path: string): Promise<void>;
  /** Frees whatever the picker left behind. Safe to call after `copyTo`. */
  discard(): Promise<void>;
}

/** A folder outside the sandbox that the user chose in the system picker. */
export interface PickedFolder {
  fileNames(): Promise<string[]>;
  /** Copies a sandbox file in, under the last segment of its path. */
  receive(path: string): Promise<DeliveredFile>;
}

export interface DeliveredFile {
  /** As the destination reports it. */
  readonly size: number;
  delete(): Promise<void>;
}
