import type { Text } from '@codemirror/state';

import { type EnvironmentIndex, indexEnvironments, shifted, updateIndex } from './environmentIndex';
import { type Reading, readPassage } from './readPassage';
import type { EditedSpan } from '../../format';
import { vocabulary } from '../commands/vocabulary';
import type { Surroundings } from '../engine/interpreter';
import { withoutReserved } from '../engine/marks';
import { initialState, isSame, type State } from '../engine/state';

/** A reading holds for as long as its text, its entry state and its files stay the same. */
export interface Passage extends Reading {
  from: number;
  readonly entry: State;
  readonly files: readonly string[];
}

const WINDOW = 8000;
/** A pattern that fails may have looked this far past where reading stopped. */
const SLACK = 256;

/** The document as a chain of passages, read on demand and kept across edits. */
export class Passages {
  /** In order. Those from `trusted` on are left from before an edit, and may have gaps. */
  private list: Passage[] = [];
  private trusted = 0;
  private environments: EnvironmentIndex;
  private window = { from: 0, text: '' };

  constructor(
    public source: Text,
    private readonly file: Surroundings['file'],
  ) {
    this.environments = indexEnvironments(source);
  }

  /** Where the part that is known to be right ends. */
  get frontier(): number {
    const last = this.list[this.trusted - 1];
    return last ? last.from + last.length : 0;
  }

  get isComplete(): boolean {
    return this.frontier >= this.source.length;
  }

  all(): readonly Passage[] {
    while (!this.isComplete) this.advance();
    return this.list.slice(0, this.trusted);
  }

  at(position: number): Passage {
    while (this.frontier <= position && !this.isComplete) this.advance();
    let [low, high] = [0, this.trusted - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((this.list[middle]?.from ?? 0) <= position) low = middle;
      else high = middle - 1;
    }
    const passage = this.list[low];
    if (!passage) throw new RangeError('An empty document has no blocks');
    return passage;
  }

  /** Moves the frontier over one passage, which is read only if no old one fits. */
  advance(): void {
    const { list, frontier, environments } = this;
    const entry =
      list[this.trusted - 1]?.exit ?? initialState(environments.hasPreamble ? 'preamble' : 'body');
    const old = list[this.trusted];
    const passage =
      old?.from === frontier && isSame(old.entry, entry) ? old : this.read(frontier, entry);
    if (passage !== old) {
      let next = this.trusted;
      while ((list[next]?.from ?? Infinity) < frontier + passage.length) next++;
      list.splice(this.trusted, next - this.trusted, passage);
    }
    this.trusted++;
  }

  edit(source: Text, span: EditedSpan): void {
    const before = new Set([...this.environments.unclosed].map((at) => shifted(at, span)));
    const { hasPreamble } = this.environments;
    this.environments = updateIndex(this.environments, this.source, source, span);
    if (hasPreamble !== this.environments.hasPreamble) this.trusted = 0;
    this.source = source;
    this.window = { from: 0, text: '' };
    this.forget(({ from, reach }) => from <= span.oldTo && span.from <= from + reach);
    for (const passage of this.list) passage.from = shifted(passage.from, span);

    const after = this.environments.unclosed;
    const changed = [...before, ...after].filter((at) => before.has(at) !== after.has(at));
    if (changed.length === 0) return;
    const [first, last] = [
      changed.reduce((a, b) => Math.min(a, b)),
      changed.reduce((a, b) => Math.max(a, b)),
    ];
    this.forget(({ from, length }) => from <= last && first < from + length);
  }

  forget(isStale: (passage: Passage) => boolean): void {
    this.list = this.list.filter((passage, index) => {
      if (!isStale(passage)) return true;
      this.trusted = Math.min(this.trusted, index);
      return false;
    });
  }

  /** Reads from a slice of the source, and again from a longer one if that ran out. */
  private read(from: number, entry: State): Passage {
    for (let size = WINDOW; ; size *= 4) {
      const { from: offset, text } = this.window;
      const end = offset + text.length;
      if (offset <= from && from < end) {
        const files: string[] = [];
        const reading = readPassage(text, from - offset, entry, {
          vocabulary,
          isUnclosed: (at) => this.environments.unclosed.has(offset + at),
          file: (reference) => {
            files.push(reference);
            return this.file(reference);
          },
        });
        if (from + reading.reach + SLACK < end || end === this.source.length) {
          const lineEnd = this.source.lineAt(from + reading.length - 1).to - from;
          const reach = Math.max(reading.reach, Math.min(lineEnd, reading.length + SLACK));
          // Spelled out, because every key loops over all passages and spread objects are slow to read.
          return {
            from,
            length: reading.length,
            reach,
            entry,
            exit: reading.exit,
            pieces: reading.pieces,
            files,
          };
        }
      }
      this.window = { from, text: withoutReserved(this.source.sliceString(from, from + size)) };
    }
  }
}
