import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';

/** Resolves with a WHATWG encoding name, such as `windows-1252`. */
export type EncodingDetector = (bytes: Uint8Array) => Promise<string>;

/** Decodes the characters that fit in `maxBytes`. Drops a byte-order mark, and keeps line ends. */
export function decodeText(bytes: Uint8Array, encoding: string, maxBytes = bytes.length): string {
  const text = legacyHookDecode(bytes.subarray(0, maxBytes), encoding);
  return maxBytes < bytes.length && text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}

/** No NUL byte means text. UTF-16 is full of them, and is known by its byte-order mark. */
export function looksLikeText(start: Uint8Array): boolean {
  return !start.includes(0) || getBOMEncoding(start) !== null;
}
