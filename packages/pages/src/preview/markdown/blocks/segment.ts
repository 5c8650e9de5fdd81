import type { OpenTag } from '../syntax/htmlTags';

/** How to go on with a list, quote, table, paragraph or fence that was cut. */
export interface Split {
  /** Source that opens again whatever was open at the cut. */
  readonly lead: string;
  /** What was cut, from the outside in. */
  readonly levels: readonly { type: string; start?: number; columns?: readonly number[] }[];
}

/** All that the text before a position means for the text after it. */
export interface Carry {
  readonly atStart: boolean;
  readonly split: Split | null;
  readonly tags: readonly OpenTag[];
  readonly afterFootnote: boolean;
  readonly equations: number;
  readonly prelude: string;
}

/** Something that other parts of the note can refer to. `line` counts from the segment's first. */
export type Fact =
  | { kind: 'link'; label: string; href: string; title?: string }
  | { kind: 'heading'; line: number; level: number; source: string; inHtml?: true; id?: string }
  | { kind: 'footnote' | 'citation' | 'anchor'; line: number; label: string }
  | { kind: 'equation'; line: number; label: string; number: string }
  | { kind: 'listPiece'; depth: number; first: boolean; loose: boolean };

/** A stretch of source that becomes one block. It does not know where in the note it is. */
export interface Segment {
  readonly length: number;
  /** How much text after the segment had a say in how it was read. */
  readonly reach: number;
  readonly entry: Carry;
  readonly exit: Carry;
  facts: readonly Fact[];
}

export const NOTE_START: Carry = {
  atStart: true,
  split: null,
  tags: [],
  afterFootnote: false,
  equations: 0,
  prelude: '',
};

export const sameData = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export const sameCarry = (a: Carry, b: Carry): boolean =>
  (Object.keys(a) as (keyof Carry)[]).every((field) => sameData(a[field], b[field]));

export const isSameSegment = (a: Segment, b: Segment): boolean =>
  a.length === b.length &&
  a.reach === b.reach &&
  sameCarry(a.entry, b.entry) &&
  sameCarry(a.exit, b.exit) &&
  sameData(a.facts, b.facts);
