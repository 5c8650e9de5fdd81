export interface Heading {
  /** From 1. */
  readonly level: number;
  readonly title: string;
}

/** About a screenful of a document that is only read, never edited. */
export interface Passage {
  /** Balanced, and not yet sanitised. */
  readonly html: string;
  /** Its characters, with an allowance for each picture. A book's stored place counts these. */
  readonly weight: number;
  /** What links can lead to. */
  readonly anchors: readonly string[];
  /** The heading that it starts with. */
  readonly heading?: Heading;
  /** A few of its first words, to find it by in the source. */
  readonly clue?: string;
  readonly mathPrelude?: string;
}

/** A line in a book's own table of contents. */
export interface ContentsEntry extends Heading {
  readonly anchor: string;
}
