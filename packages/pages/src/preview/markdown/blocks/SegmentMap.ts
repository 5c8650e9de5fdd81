import type { Text } from '@codemirror/state';

import { readSegments } from './readSegments';
import {
  type Carry,
  isSameSegment,
  NOTE_START,
  sameCarry,
  sameData,
  type Segment,
} from './segment';
import { type Placed, SpanList } from './SpanList';
import { MAX_REACH } from './units';
import type { EditedSpan } from '../../format';

/** The most that is read at once to reach a position. Beyond it, reading starts at a guess. */
const NEAR = 40_000;
const BATCH = { shortest: 2000, longest: 8000 };
const RUN_UP = 6000;

/** A place well before `position` that is probably between top-level blocks. */
function likelyBoundary(source: Text, position: number): number {
  const from = position - 2 * RUN_UP;
  const text = source.sliceString(from, position - RUN_UP);
  const match = /\n\n(?=#{2,6} )/.exec(text) ?? /\n\n(?=\S)/.exec(text) ?? /\n(?=\S)/.exec(text);
  return match ? from + match.index + match[0].length : position - RUN_UP;
}

/**
 * The note's segments, read only as they are needed. A seam is a position where reading has to go
 * on: what follows it is unread, or was read on an assumption that is not yet confirmed.
 */
export class SegmentMap {
  readonly segments = new SpanList<Segment>();
  private seams: number[];

  constructor(public source: Text) {
    this.seams = source.length > 0 ? [0] : [];
  }

  get isComplete(): boolean {
    return this.seams.length === 0;
  }

  at(position: number): Placed<Segment> {
    for (;;) {
      const seam = this.seams.find((at) => at <= position && position - at <= NEAR);
      if (seam !== undefined) {
        this.readFrom(seam, Math.max(seam + BATCH.shortest, position));
        continue;
      }
      const placed = this.segments.at(this.segments.indexAt(position));
      if (placed && position < placed.to) return placed;
      this.addSeam(likelyBoundary(this.source, position));
    }
  }

  /** Does a short step towards being complete. */
  advance(): void {
    const [seam] = this.seams;
    if (seam !== undefined) this.readFrom(seam, Infinity);
  }

  /** Returns whether the edit is known to leave all facts as they were. */
  edit(source: Text, { from, oldTo, newTo }: EditedSpan): boolean {
    const { segments } = this;
    const first = this.firstAffected(from);
    const count = segments.indexAt(oldTo) + 1 - first;
    const start = Math.min(from, segments.at(first)?.from ?? from);
    const moved = (position: number) => (position < oldTo ? position : position + newTo - oldTo);
    const oldEnds = Array.from({ length: count }, (_, index) => {
      const { to } = segments.at(first + index) as Placed<Segment>;
      return to <= from ? to : moved(to);
    });

    const preceding = segments.at(first);
    this.source = source;
    const removed = segments.remove(first, count, newTo - oldTo);
    this.seams = this.seams.filter((seam) => seam < start || seam > oldTo).map(moved);
    if (count === 0 && start > 0) return false;
    this.addSeam(start);

    const until = Math.min(start + NEAR, Math.max(newTo, oldEnds.at(-1) ?? 0));
    const added: Segment[] = [];
    for (let seam = start; seam < until && this.seams.includes(seam);) {
      const step = this.readFrom(seam, until, oldEnds);
      added.push(...step.added);
      removed.push(...step.removed);
      seam = step.end;
    }
    const areFactsUnchanged = this.isComplete && keepFacts(removed, added);
    if (areFactsUnchanged && preceding && preceding.to <= from) {
      this.restoreSegmentIfEqual(first, preceding);
    }
    return areFactsUnchanged;
  }

  /** Rendered HTML is cached by segment identity, so an unedited segment keeps its object. */
  private restoreSegmentIfEqual(index: number, { item: old, from }: Placed<Segment>): void {
    const current = this.segments.at(index);
    if (current?.from !== from || !isSameSegment(current.item, old)) return;
    this.segments.remove(index, 1);
    this.segments.insert(index, old, from);
  }

  /** The segment before the edited one is affected too, since the edit may join the two. */
  private firstAffected(position: number): number {
    const edited = this.segments.indexAt(position);
    const editedStart = this.segments.at(edited)?.from;
    let first = edited + 1;
    for (let index = edited, placed; (placed = this.segments.at(index)); index--) {
      const isNeighbour = first === edited && placed.to === editedStart;
      if (isNeighbour || placed.to + placed.item.reach >= position) first = index;
      else if (placed.to + MAX_REACH < position) break;
    }
    return first;
  }

  private readFrom(seam: number, until: number, oldEnds: readonly number[] = []) {
    const { segments } = this;
    let index = segments.indexAt(seam - 1) + 1;
    const ends = [...oldEnds, segments.at(index)?.from ?? 0, segments.at(index)?.to ?? 0];
    const goal = Math.min(until, seam + BATCH.longest);
    const added: Segment[] = [];
    const removed: Segment[] = [];
    let end = seam;
    let joined = false;
    for (const segment of readSegments(this.source, seam, this.carryAt(seam), goal, ends)) {
      const overlapped = segments.indexAt(end + segment.length - 1) + 1 - index;
      removed.push(...segments.remove(index, overlapped));
      segments.insert(index++, segment, end);
      added.push(segment);
      end += segment.length;
      const next = segments.at(index);
      joined = next?.from === end && sameCarry(next.item.entry, segment.exit);
      if (joined) break;
    }
    this.seams = this.seams.filter((other) => other < seam || other > end);
    if (!joined) this.addSeam(end);
    return { added, removed, end };
  }

  private carryAt(position: number): Carry {
    const before = this.segments.at(this.segments.indexAt(position - 1));
    return before?.to === position ? before.item.exit : { ...NOTE_START, atStart: position === 0 };
  }

  private addSeam(position: number): void {
    if (position < this.source.length) this.seams = [...this.seams, position].sort((a, b) => a - b);
  }
}

/** Hands equal facts over to the new segments, so that what was worked out from them still holds. */
function keepFacts(removed: readonly Segment[], added: readonly Segment[]): boolean {
  const hasFacts = ({ facts }: Segment): boolean => facts.length > 0;
  const before = removed.filter(hasFacts).map(({ facts }) => facts);
  const heirs = added.filter(hasFacts);
  const same = sameData(
    before,
    heirs.map(({ facts }) => facts),
  );
  if (same) heirs.forEach((heir, index) => (heir.facts = before[index] ?? []));
  return same;
}
