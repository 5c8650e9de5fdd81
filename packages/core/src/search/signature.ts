import type { Pace } from '../async/pacing';

// A signature has one bit set for every four bytes in a row of its text. A text whose signature
// lacks one of a query's bits cannot hold the query, so a rare word is looked for in few texts.

const GRAM_BYTES = 4;
const LEAST_BYTES = 8;
const TEXT_PER_BYTE = 16;
const SIGNED_AT_ONCE = 64 * 1024;

export function gramsOf(bytes: Uint8Array): Int32Array {
  const grams = new Int32Array(bytes.length);
  for (let at = 0, end = bytes.length, gram = 0; at < end; at++) {
    grams[at] = gram = ((gram << 7) ^ bytes[at]!) & 0xfffffff;
  }
  return grams.subarray(GRAM_BYTES - 1);
}

export async function sign(text: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const signature = new Uint8Array(LEAST_BYTES + Math.floor(text.length / TEXT_PER_BYTE));
  const bits = signature.length * 8 - 1;
  for (let from = 0; from < text.length; from += SIGNED_AT_ONCE, await pace()) {
    const grams = gramsOf(text.subarray(from, from + SIGNED_AT_ONCE + GRAM_BYTES - 1));
    for (let at = 0, end = grams.length; at < end; at++) {
      const bit = grams[at]! % bits;
      signature[bit >> 3]! |= 1 << (bit & 7);
    }
  }
  return signature;
}

/** How much of a signature and its text, laid end to end, is the signature. */
export function signatureLength(total: number): number {
  return LEAST_BYTES + Math.floor((total - LEAST_BYTES) / (TEXT_PER_BYTE + 1));
}

export function mayHold(signature: Uint8Array, grams: Int32Array): boolean {
  const bits = signature.length * 8 - 1;
  for (let at = 0; at < grams.length; at++) {
    const bit = grams[at]! % bits;
    if (!(signature[bit >> 3]! & (1 << (bit & 7)))) return false;
  }
  return true;
}
