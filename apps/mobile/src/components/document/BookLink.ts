import { toBase64 } from '@exodus/bytes/base64.js';

import type { BookFormat } from '@foxleaf/core/items/fileTypes';
import type { Item } from '@foxleaf/core/items/item';
import type { ByteRange } from '@foxleaf/core/storage/storage';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { DocumentPage } from '@foxleaf/pages/protocol/document';

import { BOOK_FAULTS } from './bookFaults';
import { services } from '../../stores/services';

/** Supplies a book's bytes to one page, for as long as that page shows it. */
export class BookLink {
  constructor(
    private readonly item: Item,
    private readonly page: Channel<DocumentPage>,
  ) {}

  /** Resolves to null once the book shows, or else to the reason why it cannot. */
  open(format: BookFormat, query: string | null): Promise<string | null> {
    const { sizeBytes: size, lastPosition: position } = this.item;
    return this.page.ask('openBook', { format, size, position, query }).then(
      (opening) => (opening === 'opened' ? null : BOOK_FAULTS[opening]),
      // The system ended the page while it read, and would end the next one too.
      () => BOOK_FAULTS.outOfMemory,
    );
  }

  async read(range: ByteRange): Promise<string> {
    return toBase64(await services().library.storage.read(this.item.storagePath, range));
  }

  /** Resolves once the reader's place has arrived, or the page is gone. */
  async settle(): Promise<void> {
    await this.page.ask('settle').catch(() => undefined);
  }
}
