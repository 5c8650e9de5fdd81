import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

/** Where the detector's name for an encoding is not the decoder's. */
const WEB_NAMES: Partial<Record<string, string>> = {
  CP874: 'windows-874',
  CP932: 'shift_jis',
  CP949: 'euc-kr',
};

/** Valid UTF-8 can pass for these: old mail encodings, and UTF-16 with no byte-order mark. */
const NEVER = ['utf-7', 'hz', 'iso2022_kr', 'utf-16-be', 'utf-16-le'];

interface DecodeOptions {
  /** When it is known already. Detecting it is slow without a JIT. */
  readonly encoding?: string;
  /** Decodes only the characters that fit. A few bytes beyond it help to tell the encoding. */
  readonly maxBytes?: number;
}

export function encodingOf(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: Math.max(bytes.length, 1),
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    excludeEncodings: NEVER,
    preferSuperset: true,
  });
  return (encoding && normalizeEncoding(WEB_NAMES[encoding.toUpperCase()] ?? encoding)) || 'utf-8';
}

/** Drops a byte-order mark, and leaves line ends as they are. */
export function decodeText(
  bytes: Uint8Array,
  { encoding = encodingOf(bytes), maxBytes = bytes.length }: DecodeOptions = {},
): string {
  const text = legacyHookDecode(bytes.subarray(0, maxBytes), encoding);
  return maxBytes < bytes.length && text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}

/** No NUL byte means text. UTF-16 is full of them, and is known by its byte-order mark. */
export function looksLikeText(start: Uint8Array): boolean {
  return !start.includes(0) || getBOMEncoding(start) !== null;
}
