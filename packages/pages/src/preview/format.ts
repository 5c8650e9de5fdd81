import type { Text } from '@codemirror/state';

import type { OutlineEntry } from '../protocol/document';

/** A piece of a document that renders by itself. Blocks tile the document, without gaps. */
export interface Block {
  readonly from: number;
  /** Greater than `from`. */
  readonly to: number;
  /** Equal keys promise equal output, wherever the block has moved to. */
  readonly key: string;
  /** Balanced HTML that is not yet sanitised, written with `markup.ts`. */
  html(): string;
  /** The text of that HTML, where a format has it cheaply. */
  text?(): string;
  /** TeX definitions from earlier in the document, in force for this block's formulas. */
  readonly mathPrelude?: string;
}

/** The old range `from`..`oldTo` is now `from`..`newTo`. */
export interface EditedSpan {
  readonly from: number;
  readonly oldTo: number;
  readonly newTo: number;
}

/** What a format gives the preview engine, which asks only for the blocks near the viewport. */
export interface BlockDocument {
  /** Positions run from 0 to here. They are offsets into the source, if there is one. */
  readonly length: number;
  /** The block that holds a position below `length`. Called for each visible block on each key. */
  blockAt(position: number): Block;
  edit(source: Text, span: EditedSpan): void;
  outline(): OutlineEntry[];
  /** The position that a link to `#id` leads to. */
  anchor(id: string): number | null;
  /** The end of the first block, such as a table's header, to keep in view once it scrolls off. */
  readonly pinnedHtml?: string;
  /** A data URL, from a document that holds its own pictures and takes none from the library. */
  picture?(reference: string): Promise<string | null>;
  /** Completes all deferred parsing and loading, so that every block is final. */
  finish(): Promise<void>;
  /** Stops deferred work. */
  close(): void;
}

export interface FormatHost {
  /** Deferred work has changed some blocks. */
  refresh(): void;
  linkedText(reference: string): Promise<string | null>;
}

export type Format = (source: Text, host: FormatHost) => BlockDocument;
