/** Each is set well above real documents. */
export const TEX_LIMITS = {
  /** Groups and environments inside one another. */
  nesting: 120,
  /** Macro calls, and the characters that they produce, for one command in the source. */
  expansions: 10_000,
  expandedLength: 1_000_000,
  /** How far a closing brace or `\fi` is looked for. */
  lookahead: 100_000,
  /** Files, and their characters, that one block may read. */
  files: 300,
  filesLength: 5_000_000,
  /** Tables of contents, each of which repeats every heading. */
  contents: 100,
} as const;

/** A limit was passed. The command that led to it shows this message in place of its output. */
export class Overflow extends Error {}

// Made once, because recording a stack for each of many failures is slow.
export const TOO_DEEP = new Overflow('is nested too deeply');
export const ENDLESS = new Overflow('expands without end');

const STRIKES = 3;
const SHARE_AFTER_STRIKES = 1 / 50;

/** What the current command has left to spend. */
export class Budget {
  private expansions = 0;
  private length = 0;
  private files = 0;
  private filesLength = 0;

  /** A document that keeps overflowing gets less, so that many bad calls stay cheap too. */
  renew(overflows: number): void {
    const share = overflows < STRIKES ? 1 : SHARE_AFTER_STRIKES;
    this.expansions = TEX_LIMITS.expansions * share;
    this.length = TEX_LIMITS.expandedLength * share;
  }

  spend(length: number): void {
    this.length -= length;
    if (--this.expansions < 0 || this.length < 0) throw ENDLESS;
  }

  spendOnFile(length: number): void {
    this.filesLength += length;
    if (++this.files > TEX_LIMITS.files || this.filesLength > TEX_LIMITS.filesLength) {
      throw new Overflow('reads too many files');
    }
  }
}
