import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { SOFT_GAP, SOFT_HYPHEN } from './readers';
import { sign, signatureLength } from './signature';
import type { Pace } from '../async/pacing';
import { Folding } from '../text/fold';
import { joinBytes } from '../zip/chunks';

/** An item's folded text, ready to be scanned. */
export interface Content {
  readonly text: string;
  readonly signature: Uint8Array;
  /** Where an extracted text had a soft hyphen or a soft gap, in order. */
  readonly breaks: Int32Array | null;
  /** Bytes of memory. */
  readonly size: number;
}

const BREAK = new RegExp(`[${SOFT_HYPHEN}${SOFT_GAP}](?<!\\s.)(?!\\s)`, 'g');
/** Folding drops both, so a character that no text uses carries them through. */
const CARRIER = '\uffff';
const MARKED_AT_ONCE = 128 * 1024;

async function withCarriers(text: string, pace: Pace): Promise<string> {
  const parts: string[] = [];
  for (let from = 0; from < text.length; from += MARKED_AT_ONCE, await pace()) {
    parts.push(text.slice(from, from + MARKED_AT_ONCE).replace(BREAK, CARRIER));
  }
  return parts.join('');
}

/** The form that a shard holds: the number of breaks, the breaks, the signature, and the text. */
export async function encodeContent(
  source: string,
  extracted: boolean,
  pace: Pace,
): Promise<Uint8Array> {
  const folding = new Folding(extracted ? await withCarriers(source, pace) : source);
  const pieces: Uint8Array[] = [];
  const breaks: number[] = [];
  let length = 0;
  for (let piece; (piece = folding.nextPiece()) !== null; await pace()) {
    const stretches = extracted ? piece.split(CARRIER) : [piece];
    for (const stretch of stretches) breaks.push((length += stretch.length));
    breaks.pop();
    pieces.push(utf8fromStringLoose(stretches.join('')));
  }
  const head = new Uint8Array(Int32Array.from([breaks.length].concat(breaks)).buffer);
  const text = joinBytes(pieces);
  return joinBytes([head, await sign(text, pace), text]);
}

/** The result shares no memory with `bytes`, which may be part of a whole shard. */
export function decodeContent(bytes: Uint8Array): Content {
  const copy = (from: number, to: number) => new Uint8Array(bytes.subarray(from, to));
  const [breakCount = 0] = new Int32Array(copy(0, 4).buffer);
  const headEnd = 4 + 4 * breakCount;
  const textStart = headEnd + signatureLength(bytes.length - headEnd);
  const text = utf8toStringLoose(bytes.subarray(textStart));
  const isAscii = text.length === bytes.length - textStart;
  return {
    text,
    signature: copy(headEnd, textStart),
    breaks: breakCount > 0 ? new Int32Array(copy(4, headEnd).buffer) : null,
    size: textStart + text.length * (isAscii ? 1 : 2),
  };
}
