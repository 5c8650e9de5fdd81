import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

import { decodeText } from '@foxleaf/core/text/decode';

/** The detector's encoding names that are not WHATWG labels. */
const WHATWG_LABELS: Partial<Record<string, string>> = {
  CP874: 'windows-874',
  CP932: 'shift_jis',
  CP949: 'euc-kr',
};

/** Valid UTF-8 can match these: old mail encodings, and UTF-16 with no byte-order mark. */
const EXCLUDED_ENCODINGS = ['utf-7', 'hz', 'iso2022_kr', 'utf-16-be', 'utf-16-le'];

export function detectEncoding(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: Math.max(bytes.length, 1),
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    excludeEncodings: EXCLUDED_ENCODINGS,
    preferSuperset: true,
  });
  return (
    (encoding && normalizeEncoding(WHATWG_LABELS[encoding.toUpperCase()] ?? encoding)) || 'utf-8'
  );
}

export const decodeFile = (bytes: Uint8Array): string => decodeText(bytes, detectEncoding(bytes));
