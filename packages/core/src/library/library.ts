import type { Unsubscribe } from '../async/emitter';
import type { Item, NoteKind } from '../items/item';
import type { Settings } from '../settings/settings';
import type { Storage } from '../storage/storage';

export interface StoredText {
  /** With LF line ends and no byte-order mark. */
  readonly text: string;
  /** What the file uses, and gets back on a save. */
  readonly lineEnd: '\n' | '\r\n' | '\r';
}

/** A finished copy in scratch space, about to become an imported item. */
export interface ArrivedFile {
  readonly path: string;
  /** As the picker gave it. It is mended and made unique. */
  readonly fileName: string;
  readonly mimeType: string | null;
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
  adopt(file: ArrivedFile): Promise<Item>;
  duplicate(id: string): Promise<Item>;
  /** Why this item cannot take that name, or null when it can. */
  nameProblem(id: string, name: string): string | null;
  rename(id: string, name: string): Promise<void>;
  setPinned(id: string, pinned: boolean): Promise<void>;
  delete(id: string): Promise<void>;
  changeSettings(change: Partial<Settings>): Promise<void>;

  /** With `maxBytes`, only the start of the file is read. */
  readText(id: string, maxBytes?: number): Promise<StoredText>;
  saveText(id: string, content: StoredText): Promise<void>;
  rememberPosition(id: string, position: number): void;

  /** An unused path, for a file or a folder. Whatever is left there goes at the next launch. */
  scratchPath(): string;
  /** Writes what follows a save lazily. Waits for no timer. */
  flush(): Promise<void>;
}
