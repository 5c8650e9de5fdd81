import { Text } from '@codemirror/state';

import type { ShownDocument } from './openDocument';
import { Outbox } from './outbox';
import type { Panes } from './panes';
import type { Book } from '../preview/books/book';
import { bookDocument } from '../preview/books/bookDocument';
import { createPreview } from '../preview/createPreview';
import type { Preview } from '../preview/preview';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, OpenBook } from '../protocol/document';

/** A heading's offset from the top after a jump, as a fraction of the viewport height. */
const HEADING_OFFSET_RATIO = 0.03;

/** A book has no source, so it is a preview and nothing else. */
export function showBook(
  app: Channel<DocumentHost>,
  panes: Panes,
  book: Book,
  { position, query }: OpenBook,
): ShownDocument {
  const outbox = new Outbox(app, position, () => preview.topPosition());
  const preview: Preview = createPreview({
    pane: panes.preview,
    kind: 'book',
    format: () => bookDocument(book),
    source: Text.empty,
    app,
    onScroll: () => outbox.moved(),
    onTick: null,
  });
  const focus = (): void => panes.preview.querySelector<HTMLElement>('[tabindex]')?.focus();

  panes.arrange('preview', false);
  preview.setVisible(true);
  preview.scrollTo(position);
  if (query) preview.find(query, 0);
  focus();

  return {
    find: (wanted) => preview.find(wanted, preview.topPosition()),
    stepFind: preview.stepFind,
    outline: preview.outline,
    printableHtml: preview.printableHtml,
    restyle: preview.restyle,
    focus,
    jumpTo(target) {
      preview.scrollTo(target, HEADING_OFFSET_RATIO);
      outbox.moved();
    },
    settle() {
      outbox.flush();
      return { revision: outbox.revision };
    },
    close() {
      outbox.cancel();
      preview.close();
    },
  };
}
