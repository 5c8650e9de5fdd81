import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Channel, FileSupplier } from '../protocol/channel';

/** A file that stays with the app. */
export interface RemoteFile {
  readonly size: number;
  read(from: number, to: number): Promise<Uint8Array>;
}

/** The app encodes each range in one go, on the thread that also takes the user's touches. */
const RANGE_BYTES = 128 * 1024;
/** Hides the bridge's round-trip latency without flooding the app's event queue. */
const CONCURRENT_REQUESTS = 8;

export async function readBytes(
  app: Channel<FileSupplier>,
  from: number,
  to: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(to - from);
  let nextStart = from;
  async function readRemainingRanges(): Promise<void> {
    while (nextStart < to) {
      const range = { start: nextStart, length: Math.min(RANGE_BYTES, to - nextStart) };
      nextStart += range.length;
      bytes.set(fromBase64(await app.ask('readRange', range)), range.start - from);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUESTS }, readRemainingRanges));
  return bytes;
}
