import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Opening, ReaderName } from '@foxleaf/core/search/readers';

import { readPdf } from './pdf';
import type { PagedText, Reader } from './reader';
import { loadPart } from '../bridge/connect';
import type * as Encoding from '../parts/encoding';
import type { Channel } from '../protocol/channel';
import type { ExtractionHost, ExtractionPage } from '../protocol/extraction';

const READERS: Readonly<Record<ReaderName, Reader>> = { pdf: readPdf };

/** The app encodes each range in one go, on the thread that also takes the user's touches. */
const RANGE_BYTES = 128 * 1024;
const BATCH_LENGTH = 64 * 1024;
const BATCH_MS = 1000;

export function createExtractionPage(app: Channel<ExtractionHost>): ExtractionPage {
  let current: PagedText | undefined;
  let next = 0;
  let abandon: (error: unknown) => void;
  /** Rejects when the app cannot supply bytes, which says nothing about the file. */
  let abandoned: Promise<never>;

  async function readBytes(from: number, to: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(to - from);
    for (let start = from; start < to; start += RANGE_BYTES) {
      const range = { start, length: Math.min(RANGE_BYTES, to - start) };
      bytes.set(fromBase64(await app.ask('readRange', range)), start - from);
    }
    return bytes;
  }

  function read(from: number, to: number): Promise<Uint8Array> {
    const bytes = readBytes(from, to);
    bytes.catch(abandon);
    return bytes;
  }

  async function open(reader: ReaderName, size: number): Promise<Opening> {
    await current?.close();
    const opened = await READERS[reader]({ size, read }).catch(() => 'unreadable' as const);
    current = typeof opened === 'string' ? undefined : opened;
    next = 0;
    return typeof opened === 'string' ? opened : 'opened';
  }

  async function nextPages(): Promise<string[]> {
    const pages: string[] = [];
    const due = Date.now() + BATCH_MS;
    for (let length = 0; current && next < current.pageCount;) {
      // One damaged page does not cost the others their text.
      const text = await current.page(next++).catch(() => '');
      pages.push(text);
      if ((length += text.length) >= BATCH_LENGTH || Date.now() >= due) break;
    }
    return pages;
  }

  return {
    open(reader, size) {
      abandoned = new Promise((_, reject) => (abandon = reject));
      return Promise.race([abandoned, open(reader, size)]);
    },
    nextPages: () => Promise.race([abandoned, nextPages()]),
    async encodingOf(size) {
      const { encodingOf } = await loadPart<typeof Encoding>('encoding');
      return encodingOf(await readBytes(0, size));
    },
  };
}
