import { CHUNK_BYTES } from './chunks';
import { ZipError } from './zipError';
import type { ByteRange, FileStore } from '../storage/storage';

export interface ByteSource {
  readonly size: number;
  read(range: ByteRange): Uint8Array | Promise<Uint8Array>;
}

export function fileSource(files: FileStore, path: string, size: number): ByteSource {
  return { size, read: (range) => files.read(path, range) };
}

export function bytesSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: ({ start, length }) => bytes.subarray(start, start + length) };
}

/** Gives exactly these bytes of an archive. */
export type ReadAt = (start: number, length: number) => Promise<Uint8Array>;

/** Reads ahead, so that a run of headers and small entries costs one call to the source. */
export function readerOf(source: ByteSource): ReadAt {
  let held: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  return async (start, length) => {
    if (start + length > source.size) throw new ZipError('damaged');
    if (start < held.start || start + length > held.start + held.bytes.length) {
      const ahead = Math.min(Math.max(length, CHUNK_BYTES), source.size - start);
      const bytes = await source.read({ start, length: ahead });
      if (bytes.length < length) throw new ZipError('cut-off');
      held = { start, bytes };
    }
    return held.bytes.subarray(start - held.start, start - held.start + length);
  };
}

/** An unsigned little-endian number. */
export function numberAt(bytes: Uint8Array, offset: number, width: 2 | 4 | 8): number {
  if (offset + width > bytes.length) throw new ZipError('damaged');
  let value = 0;
  for (let at = offset + width - 1; at >= offset; at--) value = value * 256 + bytes[at]!;
  return value;
}
