import { toBase64 } from '@exodus/bytes/base64.js';

import { createSerial } from '@foxleaf/core/async/serial';
import { LIMITS } from '@foxleaf/core/limits';
import type { ZipEntry } from '@foxleaf/core/zip/directory';
import type { Zip } from '@foxleaf/core/zip/openZip';
import { ZipError } from '@foxleaf/core/zip/zipError';

import type { BookReader } from './book';

/** Declared sizes are enough, because the zip reader stops an entry that outgrows its own. */
export function assertTextWithinLimit(entries: readonly ZipEntry[]): void {
  const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
  if (totalBytes > LIMITS.bookTextBytes) throw new ZipError('too-large');
}

/** The returned function resolves to a data URL, or to null for a missing `entry`. */
export function createPictureReader(zip: Zip): (entry?: ZipEntry) => Promise<string | null> {
  // Concurrent reads would evict each other from the zip's read-ahead buffer.
  const runSerially = createSerial();
  return async (entry) => {
    if (!entry) return null;
    const bytes = await runSerially(() => zip.bytesOf(entry, LIMITS.linkedPictureBytes));
    // Browsers sniff the type of a bitmap, so only SVG needs its real MIME type.
    const subtype = /\.svg$/i.test(entry.name) ? 'svg+xml' : 'png';
    return `data:image/${subtype};base64,${toBase64(bytes)}`;
  };
}

/** Turns the zip errors that have a message of their own into a `FileFault`. */
export function mapZipErrors(readBook: BookReader): BookReader {
  return (file) =>
    readBook(file).catch((error: unknown) => {
      if (error instanceof ZipError && error.fault === 'too-large') return 'unpacksTooLarge';
      if (error instanceof ZipError && error.fault === 'encrypted') return 'locked';
      throw error;
    });
}
