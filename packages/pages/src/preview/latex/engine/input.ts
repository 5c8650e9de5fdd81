import { TEX_LIMITS } from './limits';
import { delimiterAt, groupEnd, NAME_END } from './syntax';

interface Frame {
  readonly text: string;
  position: number;
  /** Null for a macro's expansion, and empty for the document itself. */
  readonly file: string | null;
}

/** Spaces, comments and line ends, short of a blank line. */
const GAP = /(?:[ \t\uFDD0]+|%.*|\n(?![ \t]*\n)){1,2000}/y;
/** `@` counts as a letter, except after the commands that take it as a delimiter. */
const NAME = /(?:xymatrix|verb|lstinline)(?=@)|[a-zA-Z@]+/y;
const CHARACTER = /[^]/uy;
const LONGEST_PARAGRAPH = 3000;

/** The tokenizer: reads TeX from the document, and from the expansions and files put in front. */
export class Input {
  /** How far into the document's text reading has looked, beyond what it consumed. */
  reach = 0;
  readonly source: Frame;
  private frame: Frame;
  private readonly below: Frame[] = [];
  private floor = 0;

  constructor(text: string, position: number) {
    this.frame = this.source = { text, position, file: '' };
  }

  get inSource(): boolean {
    return this.frame === this.source;
  }

  get inExpansion(): boolean {
    return this.frame.file === null;
  }

  get depth(): number {
    return this.below.length;
  }

  get openFiles(): string[] {
    return [...this.below, this.frame].flatMap(({ file }) => file || []);
  }

  push(text: string, file: string | null = null): void {
    this.below.push(this.frame);
    this.frame = { text, position: 0, file };
  }

  dropTo(depth: number): void {
    while (this.below.length > depth) this.frame = this.below.pop() ?? this.source;
  }

  /** Runs `read` with `text` as the whole input. */
  within<Result>(text: string, read: () => Result, file: string | null = null): Result {
    const { floor, depth } = this;
    this.push(text, file);
    this.floor = depth + 1;
    try {
      return read();
    } finally {
      this.floor = floor;
      this.dropTo(depth);
    }
  }

  /** The next character, or an empty string at the end. */
  peek(): string {
    while (this.frame.position >= this.frame.text.length) {
      if (this.depth <= this.floor) return '';
      this.dropTo(this.depth - 1);
    }
    return this.frame.text.charAt(this.frame.position);
  }

  /** Up to `length` characters that come next in the same expansion or file. */
  ahead(length: number): string {
    this.peek();
    this.look(length);
    return this.frame.text.slice(this.frame.position, this.frame.position + length);
  }

  take(length: number): string {
    const taken = this.frame.text.slice(this.frame.position, this.frame.position + length);
    this.frame.position += taken.length;
    return taken;
  }

  /** Consumes what a sticky pattern matches. If it fails, it must do so within the line. */
  match(pattern: RegExp): string {
    this.peek();
    const { text, position } = this.frame;
    pattern.lastIndex = position;
    return pattern.test(text) ? this.take(pattern.lastIndex - position) : '';
  }

  skipGap(): void {
    while (this.match(GAP));
  }

  /** Reads the command that starts here, and gives its name. */
  command(): string {
    const { frame } = this;
    if (++frame.position >= frame.text.length) return '';
    if (frame.text[frame.position] === '\n') return ' ';
    const name = this.match(NAME);
    if (!name) return this.match(CHARACTER);
    if (frame.text[frame.position] === NAME_END) frame.position++;
    else if (name !== '@' && frame.position < frame.text.length) this.match(GAP);
    return name;
  }

  /** One character, or one command with its backslash. */
  token(): string {
    this.skipGap();
    return this.peek() === '\\' ? `\\${this.command()}` : this.match(CHARACTER);
  }

  /** Whether `character` comes next. Only then is the gap before it consumed. */
  sees(character: string): boolean {
    if (this.peek() === character) return true;
    const { source } = this;
    const [frame, start, sourceStart] = [this.frame, this.frame.position, source.position];
    this.skipGap();
    if (this.peek() === character) return true;
    this.look(1);
    frame.position = start;
    source.position = sourceStart;
    return false;
  }

  flag(character: string): boolean {
    return this.sees(character) && this.take(1) !== '';
  }

  /** A required argument. One whose brace is never closed ends with its paragraph. */
  argument(): string {
    this.skipGap();
    const next = this.peek();
    if (next !== '{') return next === '}' || next === '\n' ? '' : this.token();
    this.take(1);
    return this.upTo(this.groupLength(), 1);
  }

  optional(opener = '[', closer = ']'): string | null {
    if (!this.sees(opener)) return null;
    const length = this.distanceTo(
      (text) => delimiterAt(text, closer, 1, opener),
      LONGEST_PARAGRAPH,
    );
    if (length < 0 || /\n[ \t]*\n[^=]*$/.test(this.ahead(length))) return null;
    return this.take(length + 1).slice(1, -1);
  }

  /** An argument that runs up to `closer`. */
  delimited(closer: string): string {
    const length = this.distanceTo((text) =>
      text.includes(closer) ? delimiterAt(text, closer) : -1,
    );
    return this.upTo(length, closer.length);
  }

  /** The distance to the brace that closes the group just opened, or -1. */
  groupLength(): number {
    return this.distanceTo((text) => groupEnd(text, 0));
  }

  /** Searches what comes next. `find` gives an offset, or -1. */
  distanceTo(find: (text: string) => number, limit: number = TEX_LIMITS.lookahead): number {
    this.peek();
    const { text, position } = this.frame;
    const distance = find(text.slice(position, position + limit));
    this.look(distance < 0 ? limit : distance + 1);
    return distance;
  }

  /** Takes `length` characters and drops the closer. With no length, takes the paragraph's rest. */
  upTo(length: number, closerLength: number): string {
    if (length >= 0) return this.take(length + closerLength).slice(0, length);
    const rest = this.ahead(LONGEST_PARAGRAPH);
    return this.take(rest.search(/\n[ \t]*(?:\n|\\(?:end|item|(?:sub)*section)\b)|$/));
  }

  private look(distance: number): void {
    if (this.inSource) this.reach = Math.max(this.reach, this.source.position + distance);
  }
}
