import { numberAt, type ReadAt } from './source';
import { ZipError } from './zipError';
import type { ByteRange } from '../storage/storage';

const END = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END = { signature: 0x06064b50, bytes: 56 };
const LONGEST_COMMENT = 0xffff;
/** "PK", with which every record starts. */
const MAGIC = 0x4b50;

/**
 * An archive that is cut off can end in the end record of an EPUB stored inside it. Only the
 * archive's own record names a directory that stops right where that record starts.
 */
const endingAt = (position: number, start: number, length: number): ByteRange | null =>
  start + length === position ? { start, length } : null;

async function fromZip64Record(readAt: ReadAt, endAt: number): Promise<ByteRange | null> {
  if (endAt < ZIP64_LOCATOR.bytes) return null;
  const locator = await readAt(endAt - ZIP64_LOCATOR.bytes, ZIP64_LOCATOR.bytes);
  const position = numberAt(locator, 8, 8);
  const isLocator = numberAt(locator, 0, 4) === ZIP64_LOCATOR.signature;
  if (!isLocator || position + ZIP64_END.bytes > endAt) return null;
  const record = await readAt(position, ZIP64_END.bytes);
  if (numberAt(record, 0, 4) !== ZIP64_END.signature) return null;
  return endingAt(position, numberAt(record, 48, 8), numberAt(record, 40, 8));
}

/** Where the central directory is. */
export async function findDirectory(readAt: ReadAt, size: number): Promise<ByteRange> {
  const tailAt = Math.max(0, size - END.bytes - LONGEST_COMMENT);
  const tail = await readAt(tailAt, size - tailAt);
  for (let at = tail.length - END.bytes; at >= 0; at--) {
    if (numberAt(tail, at, 4) !== END.signature) continue;
    const directory =
      endingAt(tailAt + at, numberAt(tail, at + 16, 4), numberAt(tail, at + 12, 4)) ??
      (await fromZip64Record(readAt, tailAt + at));
    if (directory) return directory;
  }
  const startsAsZip = size >= 2 && numberAt(await readAt(0, 2), 0, 2) === MAGIC;
  throw new ZipError(startsAsZip ? 'cut-off' : 'not-a-zip');
}
