import type { ReaderName } from '@foxleaf/core/items/fileTypes';
import type { Opening } from '@foxleaf/core/search/readers';

import { bookReader } from './book';
import { readNotebook } from './notebook';
import { readPdf } from './pdf';
import type { PagedText, Reader } from './reader';
import { loadPart } from '../bridge/connect';
import { readBytes } from '../bridge/remoteFile';
import type * as Encoding from '../parts/encoding';
import type { Channel } from '../protocol/channel';
import type { ExtractionHost, ExtractionPage } from '../protocol/extraction';

const BATCH_LENGTH = 64 * 1024;
const BATCH_MS = 1000;

function readerNamed(name: ReaderName): Reader {
  if (name === 'pdf') return readPdf;
  return name === 'notebook' ? readNotebook : bookReader(name);
}

export function createExtractionPage(app: Channel<ExtractionHost>): ExtractionPage {
  let current: PagedText | undefined;
  let next = 0;
  let abandon: (error: unknown) => void;
  /** Rejects when the app cannot supply bytes, which says nothing about the file. */
  let abandoned: Promise<never>;

  function read(from: number, to: number): Promise<Uint8Array> {
    const bytes = readBytes(app, from, to);
    bytes.catch(abandon);
    return bytes;
  }

  async function open(reader: ReaderName, size: number): Promise<Opening> {
    await current?.close();
    const opened = await readerNamed(reader)({ size, read }).catch(() => 'unreadable' as const);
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
    async detectEncoding(byteCount) {
      const [{ detectEncoding }, bytes] = await Promise.all([
        loadPart<typeof Encoding>('encoding'),
        readBytes(app, 0, byteCount),
      ]);
      return detectEncoding(bytes);
    },
  };
}
