import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { WORD_BREAK } from './readers';
import type { Pace } from '../async/pacing';
import { Folding, type Span } from '../text/fold';

/** An item's folded text, ready to be scanned. */
export interface Content {
  readonly text: string;
  /** Where a hyphen at a line's end was taken out. */
  readonly breaks: ReadonlySet<number> | null;
}

/** Folding drops a word break, so a character that no text uses carries it through. */
const CARRIER = '\uffff';

async function foldedPieces(text: string, pace: Pace): Promise<Uint8Array[]> {
  const folding = new Folding(text);
  const pieces: Uint8Array[] = [];
  for (let piece; (piece = folding.nextPiece()) !== null; await pace()) {
    pieces.push(utf8fromStringLoose(piece.replaceAll(CARRIER, WORD_BREAK)));
  }
  return pieces;
}

/** The form that a shard holds: the folded text in UTF-8, with an extracted text's word breaks. */
export async function encodeContent(
  text: string,
  extracted: boolean,
  pace: Pace,
): Promise<Uint8Array> {
  const pieces = await foldedPieces(extracted ? text.replaceAll(WORD_BREAK, CARRIER) : text, pace);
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
  if (text.length === bytes.length || !text.includes(WORD_BREAK)) return { text, breaks: null };
  const stretches = text.split(WORD_BREAK);
  let end = 0;
  const breaks = new Set(stretches.slice(0, -1).map(({ length }) => (end += length)));
  return { text: stretches.join(''), breaks };
}

export interface Occurrences {
  readonly count: number;
  readonly first: Span;
}

/** Where a needle that starts at `from` ends, if a word break may stand for its hyphens. Else -1. */
function endAcrossBreaks({ text, breaks }: Content, needle: string, from: number): number {
  let at = from;
  for (let read = 0; read < needle.length; read++) {
    if (text[at] === needle[read]) at++;
    else if (needle[read] !== '-' || needle[read - 1] === '-' || !breaks?.has(at)) return -1;
    else if (needle[read + 1] === ' ') read++;
  }
  return at;
}

/** Counts matches that do not overlap. Null when there is none. */
export function occurrences(content: Content, needle: string): Occurrences | null {
  const { text, breaks } = content;
  const hyphen = breaks ? needle.indexOf('-', 1) : -1;
  const lead = hyphen < 0 ? needle : needle.slice(0, hyphen);
  let first: Span | null = null;
  let count = 0;
  for (let from = text.indexOf(lead), to; from >= 0; from = text.indexOf(lead, to)) {
    to = hyphen < 0 ? from + lead.length : endAcrossBreaks(content, needle, from);
    if (to < 0) to = from + 1;
    else if (count++ === 0) first = { from, to };
  }
  return first && { count, first };
}
