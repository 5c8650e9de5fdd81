import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Channel, FileSupplier } from '../protocol/channel';

/** A file that stays with the app. */
export interface RemoteFile {
  readonly size: number;
  read(from: number, to: number): Promise<Uint8Array>;
}

/** The app encodes each range in one go, on the thread that also takes the user's touches. */
const RANGE_BYTES = 128 * 1024;

export async function readBytes(
  app: Channel<FileSupplier>,
  from: number,
  to: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(to - from);
  for (let start = from; start < to; start += RANGE_BYTES) {
    const range = { start, length: Math.min(RANGE_BYTES, to - start) };
    bytes.set(fromBase64(await app.ask('readRange', range)), start - from);
  }
  return bytes;
}
