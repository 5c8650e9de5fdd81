import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { buf as crcOf } from 'crc-32';

import { numberAt, type ReadAt } from './source';
import { ZipError } from './zipError';
import { createPacer } from '../async/pacing';
import type { ByteRange } from '../storage/storage';

const RECORD = { signature: 0x02014b50, bytes: 46 };
const ENCRYPTED_FLAG = 1;
const ZIP64_FIELD = 0x0001;
const UNICODE_NAME_FIELD = 0x7075;
const SEE_ZIP64_FIELD = 0xffffffff;
/** A full library has 50,000 files, and Finder adds a twin for each. */
const MOST_ENTRIES = 200_000;

export interface ZipEntry {
  /** With forward slashes. It comes from outside, so it must never become a path. */
  readonly name: string;
  /** As stored. Windows writes these in its own code page, and does not say which. */
  readonly nameBytes: Uint8Array;
  /** Unpacking never gives more than this. */
  readonly size: number;
  readonly packedSize: number;
  readonly headerAt: number;
  readonly crc: number;
  readonly method: number;
  readonly isEncrypted: boolean;
}

function extraField(extra: Uint8Array, id: number): Uint8Array | null {
  for (let at = 0; at + 4 <= extra.length;) {
    const end = at + 4 + numberAt(extra, at + 2, 2);
    if (numberAt(extra, at, 2) === id) return extra.subarray(at + 4, end);
    at = end;
  }
  return null;
}

/** The UTF-8 flag is not asked, since Finder and Info-ZIP write UTF-8 without setting it. */
function nameOf(nameBytes: Uint8Array, extra: Uint8Array): string {
  const unicode = extraField(extra, UNICODE_NAME_FIELD);
  const isCurrent = unicode && numberAt(unicode, 1, 4) === crcOf(nameBytes) >>> 0;
  return utf8toStringLoose(isCurrent ? unicode.subarray(5) : nameBytes).replace(/\\/g, '/');
}

function entryOf(record: Uint8Array, nameBytes: Uint8Array, extra: Uint8Array): ZipEntry {
  const zip64 = extraField(extra, ZIP64_FIELD);
  let taken = 0;
  // The ZIP64 field holds only the values that point to it, in the order of the calls below.
  const wideAt = (offset: number): number => {
    const value = numberAt(record, offset, 4);
    return zip64 && value === SEE_ZIP64_FIELD ? numberAt(zip64, 8 * taken++, 8) : value;
  };
  return {
    name: nameOf(nameBytes, extra),
    nameBytes,
    size: wideAt(24),
    packedSize: wideAt(20),
    headerAt: wideAt(42),
    crc: numberAt(record, 16, 4),
    method: numberAt(record, 10, 2),
    isEncrypted: (numberAt(record, 8, 2) & ENCRYPTED_FLAG) !== 0,
  };
}

export async function readDirectory(readAt: ReadAt, directory: ByteRange): Promise<ZipEntry[]> {
  const pace = createPacer();
  const entries: ZipEntry[] = [];
  for (let at = directory.start; at < directory.start + directory.length;) {
    if (entries.length === MOST_ENTRIES) throw new ZipError('too-large');
    const record = await readAt(at, RECORD.bytes);
    if (numberAt(record, 0, 4) !== RECORD.signature) throw new ZipError('damaged');
    const nameLength = numberAt(record, 28, 2);
    const commentLength = numberAt(record, 32, 2);
    const rest = await readAt(at + RECORD.bytes, nameLength + numberAt(record, 30, 2));
    entries.push(entryOf(record, rest.subarray(0, nameLength), rest.subarray(nameLength)));
    at += RECORD.bytes + rest.length + commentLength;
    await pace();
  }
  return entries;
}
