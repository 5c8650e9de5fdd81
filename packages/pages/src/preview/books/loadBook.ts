import type { BookFormat } from '@foxleaf/core/items/fileTypes';
import type { FileFault } from '@foxleaf/core/search/readers';

import type { Book, BookReader } from './book';
import { loadPart } from '../../bridge/connect';
import type { RemoteFile } from '../../bridge/remoteFile';

export async function loadBook(format: BookFormat, file: RemoteFile): Promise<Book | FileFault> {
  const { readBook } = await loadPart<{ readBook: BookReader }>(format);
  return readBook({
    size: file.size,
    read: ({ start, length }) => file.read(start, start + length),
  }).catch(() => 'unreadable' as const);
}
