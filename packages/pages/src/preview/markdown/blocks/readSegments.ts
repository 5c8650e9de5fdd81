import type { Text } from '@codemirror/state';

import { describe } from './describe';
import { findCut, isHuge } from './findCut';
import { markCutEnds } from './pieces';
import type { Carry, Segment } from './segment';
import { groupAt, LOOKAHEAD, MAX_REACH, unitsOf } from './units';
import { lexBlocks } from '../syntax/lex';

const PIECE = { shortest: 300, usual: 1200, longest: 2000 };
const LONG_LINE = 2000;

/** The segments from `from` on that are certain when only the text up to `to` is lexed. */
function certainSegments(
  source: Text,
  from: number,
  to: number,
  entry: Carry,
  pieceLength: number,
): Segment[] {
  const lead = entry.split?.lead ?? '';
  const text = lead + source.sliceString(from, to);
  const origin = from - lead.length;
  const textAt = (offset: number) =>
    source.sliceString(origin + offset, origin + offset + MAX_REACH);
  const tokens = lexBlocks(text, entry.atStart);
  markCutEnds(tokens, entry.split, null);
  const units = unitsOf(tokens, entry.atStart);

  const segments: Segment[] = [];
  for (let index = 0, unit; (unit = units[index]);) {
    const carry = segments.at(-1)?.exit ?? entry;
    const target = lead.length + pieceLength;
    if (unit.tokens.some(isHuge) || (carry.split && unit.to > target)) {
      if (segments.length > 0) break;
      const cut = index === 0 && findCut(unit.tokens, text, lead.length, target);
      if (cut) return [describe({ text: text.slice(lead.length, cut.offset), entry, ...cut })];
    }
    const group = groupAt(units, index, carry.tags, textAt);
    index += group.length;
    const end = units[index]?.from ?? text.length;
    const horizon = Math.max(end, ...group.map((member) => member.horizon));
    if (horizon >= text.length && to < source.length) break;
    if (end <= lead.length) continue;
    const stretch = {
      text: text.slice(Math.max(unit.from, lead.length), end),
      entry: carry,
      blocks: carry.split ? undefined : group.flatMap((member) => member.tokens),
      reach: group[0]?.awaitsEndTag ? MAX_REACH : horizon - end,
    };
    segments.push(describe(stretch));
  }
  return segments;
}

/**
 * Reads at least one segment from `from` on, and as a rule about as far as `until`. Pieces end at
 * one of `oldEnds` where they can, so that an edit in a huge block leaves its other pieces alone.
 */
export function readSegments(
  source: Text,
  from: number,
  entry: Carry,
  until: number,
  oldEnds: readonly number[],
): Segment[] {
  const lengths = oldEnds.map((end) => end - from);
  const pieceLength =
    lengths.find((length) => length >= PIECE.shortest && length <= PIECE.longest) ?? PIECE.usual;
  let size = (entry.split ? pieceLength : until - from) + LOOKAHEAD;
  let to = from;
  try {
    for (; to < source.length; size *= 2) {
      const wanted = Math.min(source.length, from + size);
      to = Math.min(source.length, source.lineAt(wanted).to + 1, wanted + LONG_LINE);
      const segments = certainSegments(source, from, to, entry, pieceLength);
      if (segments.length > 0) return segments;
    }
  } catch {
    // The text becomes one segment. Rendering it fails in the same way, and shows that.
  }
  const exit = { ...entry, atStart: false, split: null };
  return [{ length: to - from, reach: 0, entry, exit, facts: [] }];
}
