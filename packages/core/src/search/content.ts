import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { SOFT_GAP, SOFT_HYPHEN } from './readers';
import type { Pace } from '../async/pacing';
import { Folding, type Span } from '../text/fold';

/** An item's folded text, ready to be scanned. */
export interface Content {
  readonly text: string;
  /** Where an extracted text had a soft hyphen or a soft gap. */
  readonly breaks: ReadonlySet<number> | null;
}

const BREAK = new RegExp(`[${SOFT_HYPHEN}${SOFT_GAP}](?<=\\S.)(?=\\S)`, 'g');
/** Folding drops both, so a character that no text uses carries them through. */
const CARRIER = '\uffff';

/** The form that a shard holds: the folded text in UTF-8, with a soft hyphen at each break. */
export async function encodeContent(
  text: string,
  extracted: boolean,
  pace: Pace,
): Promise<Uint8Array> {
  const folding = new Folding(extracted ? text.replace(BREAK, CARRIER) : text);
  const pieces: Uint8Array[] = [];
  for (let piece; (piece = folding.nextPiece()) !== null; await pace()) {
    pieces.push(utf8fromStringLoose(extracted ? piece.replaceAll(CARRIER, SOFT_HYPHEN) : piece));
  }
  return joinBytes(pieces);
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let end = 0;
  for (const piece of pieces) {
    joined.set(piece, end);
    end += piece.length;
  }
  return joined;
}

export function decodeContent(bytes: Uint8Array): Content {
  const text = utf8toStringLoose(bytes);
  if (text.length === bytes.length || !text.includes(SOFT_HYPHEN)) return { text, breaks: null };
  const stretches = text.split(SOFT_HYPHEN);
  let end = 0;
  const breaks = new Set(stretches.slice(0, -1).map(({ length }) => (end += length)));
  return { text: stretches.join(''), breaks };
}

export interface Occurrences {
  readonly count: number;
  readonly first: Span;
}

/** Where a needle that starts at `from` ends, if a break may stand for its hyphen or space. Else -1. */
function endAcrossBreaks({ text, breaks }: Content, needle: string, from: number): number {
  let at = from;
  for (let read = 0; read < needle.length; read++) {
    const wanted = needle[read];
    if (text[at] === wanted) at++;
    else if ((wanted !== '-' && wanted !== ' ') || !breaks?.has(at)) return -1;
  }
  return at;
}

/** Counts matches that do not overlap. Null when there is none. */
export function occurrences(content: Content, needle: string): Occurrences | null {
  const { text, breaks } = content;
  const leadLength = breaks ? needle.slice(1).search(/[- ]/) + 1 : 0;
  const lead = leadLength > 0 ? needle.slice(0, leadLength) : needle;
  let first: Span | null = null;
  let count = 0;
  for (let from = text.indexOf(lead), to; from >= 0; from = text.indexOf(lead, to)) {
    to = leadLength > 0 ? endAcrossBreaks(content, needle, from) : from + lead.length;
    if (to < 0) to = from + 1;
    else if (count++ === 0) first = { from, to };
  }
  return first && { count, first };
}
