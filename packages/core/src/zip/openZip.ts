import { type ByteSink, joinBytes } from './chunks';
import { readDirectory, type ZipEntry } from './directory';
import { findDirectory } from './endRecord';
import { type ByteSource, readerOf } from './source';
import { unpack } from './unpack';
import { ZipError } from './zipError';
import { createPacer } from '../async/pacing';

export interface Zip {
  /** Folders too, whose names end in a slash. */
  readonly entries: readonly ZipEntry[];
  /** Passes the content on in small chunks. Only once this resolves have size and CRC been checked. */
  unpack(entry: ZipEntry, sink: ByteSink): Promise<void>;
  /** The checked content in one piece. */
  bytesOf(entry: ZipEntry, maxBytes: number): Promise<Uint8Array>;
}

/** Reads an archive by range, and holds only its list of entries. A faulty one throws `ZipError`. */
export async function openZip(source: ByteSource): Promise<Zip> {
  const readAt = readerOf(source);
  return {
    entries: await readDirectory(readAt, await findDirectory(readAt, source.size)),
    unpack: (entry, sink) => unpack(readAt, entry, sink),
    async bytesOf(entry, maxBytes) {
      if (entry.size > maxBytes) throw new ZipError('too-large');
      const pace = createPacer();
      const chunks: Uint8Array[] = [];
      await unpack(readAt, entry, (chunk) => {
        chunks.push(chunk);
        return pace();
      });
      return joinBytes(chunks);
    },
  };
}
