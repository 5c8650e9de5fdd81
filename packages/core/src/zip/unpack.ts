import { buf as crcOf } from 'crc-32';
import { Inflate } from 'pako';

import { type ByteSink, CHUNK_BYTES, Gatherer } from './chunks';
import type { ZipEntry } from './directory';
import { numberAt, type ReadAt } from './source';
import { ZipError } from './zipError';

const HEADER = { signature: 0x04034b50, bytes: 30 };
const STORE = 0;
const DEFLATE = 8;
/** Deflate expands about a thousandfold at most, so one step gives no more than 2 MB. */
const INFLATE_STEP_BYTES = 2048;

export function checkUnpackable({ isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new ZipError('encrypted');
  if (method !== STORE && method !== DEFLATE) throw new ZipError('unknown-method');
}

function inflatingInto(take: (piece: Uint8Array) => void, size: number): typeof take {
  const inflater = new Inflate({ raw: true, chunkSize: Math.min(size + 1, CHUNK_BYTES) });
  inflater.onData = (piece) => take(piece as Uint8Array);
  return (packed) => {
    inflater.push(packed);
    if (inflater.err) throw new ZipError('damaged');
  };
}

export async function unpack(readAt: ReadAt, entry: ZipEntry, sink: ByteSink): Promise<void> {
  checkUnpackable(entry);
  const header = await readAt(entry.headerAt, HEADER.bytes);
  if (numberAt(header, 0, 4) !== HEADER.signature) throw new ZipError('damaged');
  const start = entry.headerAt + HEADER.bytes + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  const end = start + entry.packedSize;

  const output = new Gatherer(sink);
  let size = 0;
  let crc = 0;
  const take = (piece: Uint8Array): void => {
    size += piece.length;
    if (size > entry.size) throw new ZipError('damaged');
    crc = crcOf(piece, crc);
    output.add(piece);
  };

  const feed = entry.method === STORE ? take : inflatingInto(take, entry.size);
  const step = entry.method === STORE ? CHUNK_BYTES : INFLATE_STEP_BYTES;
  for (let at = start; at < end; at += step) {
    feed(await readAt(at, Math.min(step, end - at)));
    await output.passFullChunks();
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) throw new ZipError('damaged');
  await output.passAll();
}
