import type { BookFormat } from '@foxleaf/core/items/fileTypes';

import { pagesOf, type Reader } from './reader';
import { loadBook } from '../preview/books/loadBook';
import { readText } from '../preview/find/marks';
import { parseInert } from '../preview/render/inert';

/** The very text that Find goes through, so that the Viewer can show each hit. */
export const bookReader =
  (format: BookFormat): Reader =>
  async (file) => {
    const book = await loadBook(format, file);
    if (typeof book === 'string') return book;
    return pagesOf(book.passages, ({ html }) => readText(parseInert(html)).text);
  };
