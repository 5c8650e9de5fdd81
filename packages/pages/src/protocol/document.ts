import type { BookFormat, PreviewFormat } from '@foxleaf/core/items/fileTypes';
import type { TextChange } from '@foxleaf/core/saving/draft';
import type { Opening } from '@foxleaf/core/search/readers';

import type { FileSupplier } from './channel';
import type { CommandName } from '../editor/commands/commandTable';

export type Mode = 'source' | 'preview' | 'split';

export interface Look {
  readonly dark: boolean;
  /** Each becomes a CSS variable: `softInk` is `--soft-ink`. */
  readonly colors: Readonly<Record<string, string>>;
  readonly fontSize: number;
  readonly reduceMotion: boolean;
}

export interface Layout {
  readonly mode: Mode;
  /** From the window's shape, which the soft keyboard does not change. */
  readonly sideBySide: boolean;
  readonly wrap: boolean;
}

export interface OpenDocument {
  /** With LF line ends. */
  readonly text: string;
  /** The file is saved with CRLF line ends, which count towards its size limit. */
  readonly crlf?: boolean;
  /** From the table of file types. `markdown`, `latex` and `text` are prose; the rest is code. */
  readonly language: string;
  readonly format: PreviewFormat | null;
  readonly editable: boolean;
  readonly layout: Layout;
  /** The cursor when editable, else the first offset on screen. */
  readonly position: number;
  /** A library search. Its first hit is marked and shown, in place of `position`. */
  readonly query: string | null;
  readonly focus: boolean;
}

/** Its bytes are asked for by range. Its `position` counts the characters before the screen. */
export interface OpenBook extends Pick<OpenDocument, 'position' | 'query'> {
  readonly format: BookFormat;
  readonly size: number;
}

export interface OutlineEntry {
  /** From 1. */
  readonly level: number;
  readonly title: string;
  readonly position: number;
}

export interface Counts {
  readonly words: number;
  readonly chars: number;
}

export interface FindStatus {
  /** From 1, or 0 when no match is current. */
  readonly current: number;
  readonly total: number;
}

export type Shortcut = 'save' | 'cycleMode' | 'toggleSplit' | 'find';

/** What the app asks of the document page. */
export interface DocumentPage {
  setLook(look: Look): void;
  /** Replaces whatever was open. */
  open(document: OpenDocument): void;
  openBook(book: OpenBook): Promise<Opening>;
  setLayout(layout: Layout): void;
  /** `argument` is the file name that `image` links to. */
  run(command: CommandName, argument?: string): void;
  /** An empty query ends the find. */
  find(query: string): void;
  stepFind(direction: 1 | -1): void;
  replace(replacement: string, which: 'current' | 'all'): void;
  outline(): OutlineEntry[] | Promise<OutlineEntry[]>;
  jumpTo(position: number): void;
  focus(): void;
  snapshot(): { text: string; revision: number };
  /** Sends any edit or position that is pending. Its answer arrives after all of them. */
  settle(): { revision: number };
  /** The whole document as one finished page: black on white, with fonts and pictures inlined. */
  printableHtml(title: string): Promise<string>;
}

/** What the document page asks of the app. A reference names another item, as a document wrote it. */
export interface DocumentHost extends FileSupplier {
  edited(change: TextChange): void;
  counted(counts: Counts): void;
  moved(position: number): void;
  found(status: FindStatus): void;
  shortcut(name: Shortcut): void;
  /** An edit was refused for its size, or the source shows alone because the text is too long. */
  passedLimit(limit: 'editableBytes' | 'previewBytes'): void;
  /** A tapped link that leads out of the document: an address or a reference. */
  follow(target: string): void;
  copy(text: string): void;
  linkedText(reference: string): Promise<string | null>;
  /** A data URL. */
  linkedPicture(reference: string): Promise<string | null>;
}
