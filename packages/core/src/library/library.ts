import type { Unsubscribe } from '../async/emitter';
import type { Item, NoteKind } from '../items/item';
import type { Settings } from '../settings/settings';
import type { ByteRange, Storage } from '../storage/storage';

export interface StoredText {
  /** With LF line ends and no byte-order mark. */
  readonly text: string;
  /** What the file uses, and gets back on a save. */
  readonly lineEnd: '\n' | '\r\n' | '\r';
}

export interface DecodedText extends StoredText {
  /** Handed to a later read of the same content, it spares detecting it again. */
  readonly encoding: string;
  /** The file is in a legacy code page, and too short to tell reliably which one. */
  readonly isEncodingUncertain: boolean;
}

/** A finished copy in scratch space, about to become an imported item. */
export interface ArrivedFile {
  readonly path: string;
  /** As the picker gave it. It is mended and made unique. */
  readonly fileName: string;
  readonly mimeType: string | null;
}

/** An item of a backup, whose content has been unpacked to `path` in scratch space. */
export interface StagedItem {
  readonly item: Item;
  readonly path: string;
}

export interface RestoreOutcome {
  /** As they now are in the library. */
  readonly added: readonly Item[];
  /** How many were left out because their id was there already. */
  readonly skipped: number;
  /** How many of the added ones took another name. */
  readonly renamed: number;
}

/** The library at one moment. Saves, deletes and restores go on, and do not show in it. */
export interface Snapshot {
  readonly items: readonly Item[];
  readonly settings: Settings;
  /** As the file system reports it. Throws when the file is missing. */
  size(id: string): Promise<number>;
  read(id: string, range: ByteRange): Promise<Uint8Array>;
  /** Frees the files that were kept for it. Never throws. */
  release(): Promise<void>;
}

export type LibraryEvent =
  | { readonly type: 'added'; readonly items: readonly Item[] }
  | { readonly type: 'saved'; readonly item: Item; readonly text: string }
  /** Its name, pin or position. */
  | { readonly type: 'changed'; readonly item: Item }
  | { readonly type: 'deleted'; readonly item: Item }
  /** A restore swapped every item. An id that remains may hold other content. */
  | { readonly type: 'replaced' }
  | { readonly type: 'settings' };

/** The user's items and settings. A call the user can do something about throws a `Refusal`. */
export interface Library {
  readonly storage: Storage;
  /** Pinned first, latest pin on top, then newest modified. The same array until a change. */
  items(): readonly Item[];
  item(id: string): Item | undefined;
  settings(): Settings;
  subscribe(listener: (event: LibraryEvent) => void): Unsubscribe;

  createNote(kind: NoteKind): Promise<Item>;
  /** Moves the file in, or removes it on failure. Calls that overlap share one write of the list. */
  adopt(file: ArrivedFile): Promise<Item>;
  duplicate(id: string): Promise<Item>;
  /** Why this item cannot take that name, or null when it can. */
  nameProblem(id: string, name: string): string | null;
  rename(id: string, name: string): Promise<void>;
  /** Names a note after the first line of `text`, if it is still "Untitled". */
  nameUntitled(id: string, text: string): Promise<void>;
  setPinned(id: string, pinned: boolean): Promise<void>;
  delete(id: string): Promise<void>;
  changeSettings(change: Partial<Settings>): Promise<void>;

  /** With `maxBytes`, only the start of the file is decoded. */
  readText(id: string, maxBytes?: number, encoding?: string): Promise<DecodedText>;
  saveText(id: string, content: StoredText): Promise<void>;
  rememberPosition(id: string, position: number): void;

  snapshot(): Promise<Snapshot>;
  /** Adds all of the items whose id is new, or none. Their staged files are moved, not copied. */
  merge(staged: readonly StagedItem[]): Promise<RestoreOutcome>;
  /** Swaps every item and the settings, or nothing. */
  replace(staged: readonly StagedItem[], settings: Settings): Promise<RestoreOutcome>;

  /** An unused path, for a file or a folder. Whatever is left there goes at the next launch. */
  scratchPath(): string;
  /** Does now what is otherwise done lazily. Waits for no timer, and never throws. */
  flush(): Promise<void>;
}
