import type { Text } from '@codemirror/state';

import { describe } from './describe';
import { findCut, isHuge } from './findCut';
import { markCutEnds } from './pieces';
import type { Carry, Segment } from './segment';
import { awaitsCloser, FORMULA_REACH } from '../syntax/formulas';
import { openTagsAfter } from '../syntax/htmlTags';
import { FRONT_MATTER_REACH, lexBlocks } from '../syntax/lex';
import { type NoteToken, PROSE } from '../syntax/tokens';

const PIECE = { shortest: 300, usual: 1200, longest: 2000 };
/** Enough text past a block to be sure of where it ends. */
const LOOKAHEAD = 300;
const LONG_LINE = 2000;
/** How far the end tag may be for an HTML element to stay in one block. */
const ELEMENT_REACH = { usual: 3000, indivisible: 32_000 };
const INDIVISIBLE = ['details', 'table', 'ol'];

/** Top-level tokens that cannot be read apart, with the blank lines after them. */
interface Unit {
  readonly from: number;
  to: number;
  readonly tokens: NoteToken[];
  /** The offset up to which the text had a say. */
  horizon: number;
}

function startsUnit(token: NoteToken, previous: NoteToken): boolean {
  if (token.type === 'space' || !previous.raw.endsWith('\n')) return false;
  if (previous.type === 'paragraph' && PROSE.includes(token.type))
    return !/^[-*+\d<[\s]/.test(token.raw);
  // Text straight under a link definition is read as if it continued a paragraph.
  return previous.type !== 'def' || (token.type === 'def' && token.raw.startsWith('['));
}

function reachOf(token: NoteToken, next: NoteToken | undefined): number {
  if (!PROSE.includes(token.type)) return 0;
  if (awaitsCloser(token.raw)) return FORMULA_REACH + LOOKAHEAD;
  return next?.type === 'formulaBlock' ? next.raw.length + LOOKAHEAD : 0;
}

function unitsOf(tokens: readonly NoteToken[]): Unit[] {
  const units: Unit[] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const from = units.at(-1)?.to ?? 0;
    if (!previous || startsUnit(token, previous))
      units.push({ from, to: from, tokens: [], horizon: 0 });
    const unit = units.at(-1) as Unit;
    unit.tokens.push(token);
    unit.to += token.raw.length;
    unit.horizon = Math.max(unit.horizon, unit.to + reachOf(token, tokens[index + 1]));
  });
  return units;
}

/** The units from `first` on that close the HTML elements it opens, or it alone if that is far. */
function groupAt(units: readonly Unit[], first: number, entry: Carry): Unit[] {
  const start = units[first] as Unit;
  let tags = entry.tags;
  let reach = 0;
  for (let index = first; index < units.length; index++) {
    const unit = units[index] as Unit;
    if (index > first && unit.to - start.from > reach) {
      return [{ ...start, horizon: Math.max(start.horizon, start.from + reach) }];
    }
    tags = openTagsAfter(tags, unit.tokens);
    const opened = tags.filter((tag) => !entry.tags.includes(tag));
    if (opened.length === 0) return units.slice(first, index + 1);
    const indivisible = opened.some(({ name }) => INDIVISIBLE.includes(name));
    reach ||= indivisible ? ELEMENT_REACH.indivisible : ELEMENT_REACH.usual;
  }
  return units.slice(first);
}

/** The segments that are certain, given only `excerpt` of what follows. */
function segmentsIn(excerpt: string, entry: Carry, pieceLength: number, atEnd: boolean): Segment[] {
  const lead = entry.split?.lead ?? '';
  const text = lead + excerpt;
  const tokens = lexBlocks(text, entry.atStart);
  markCutEnds(tokens, entry.split, null);
  const units = unitsOf(tokens);
  const opening = units[0] as Unit;
  if (entry.atStart && tokens[0]?.type !== 'frontMatter' && /^(?:---|\+\+\+)/.test(text)) {
    opening.horizon = Math.max(opening.horizon, FRONT_MATTER_REACH);
  }

  const segments: Segment[] = [];
  for (let index = 0; index < units.length;) {
    const carry = segments.at(-1)?.exit ?? entry;
    const unit = units[index] as Unit;
    const target = lead.length + pieceLength;
    if (unit.tokens.some(isHuge) || (carry.split && unit.to > target)) {
      if (index > 0) break;
      const cut = findCut(unit.tokens, text, lead.length, target);
      if (cut) return [describe({ text: text.slice(lead.length, cut.offset), entry, ...cut })];
    }
    const group = groupAt(units, index, carry);
    index += group.length;
    const to = index < units.length ? (group.at(-1) as Unit).to : text.length;
    const horizon = Math.max(to, ...group.map((member) => member.horizon));
    if (horizon >= text.length && !atEnd) break;
    if (to <= lead.length) continue;
    const own = text.slice(Math.max(unit.from, lead.length), to);
    const blocks = carry.split ? undefined : group.flatMap((member) => member.tokens);
    segments.push(describe({ text: own, entry: carry, blocks, reach: horizon - to }));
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
  for (let size = (entry.split ? pieceLength : until - from) + LOOKAHEAD; ; size *= 2) {
    const wanted = Math.min(source.length, from + size);
    const to = Math.min(source.length, source.lineAt(wanted).to + 1, wanted + LONG_LINE);
    try {
      const segments = segmentsIn(
        source.sliceString(from, to),
        entry,
        pieceLength,
        to === source.length,
      );
      if (segments.length > 0) return segments;
    } catch {
      // Rendering this text fails in the same way, and shows that.
      const exit = { ...entry, atStart: false, split: null };
      return [{ length: to - from, reach: 0, entry, exit, facts: [] }];
    }
  }
}

export const MAX_REACH = ELEMENT_REACH.indivisible;
