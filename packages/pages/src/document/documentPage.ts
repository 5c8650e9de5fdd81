import { applyLook } from './look';
import { openDocument, type ShownDocument } from './openDocument';
import { createPanes } from './panes';
import { listenForShortcuts } from './shortcuts';
import { showBook } from './showBook';
import { warmUp } from './warmUp';
import { readBytes } from '../bridge/remoteFile';
import { loadBook } from '../preview/books/loadBook';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, DocumentPage } from '../protocol/document';

/** A page that has been given nothing to open by now was loaded ahead of need. */
const IDLE_MS = 150;

export function createDocumentPage(app: Channel<DocumentHost>): DocumentPage {
  const panes = createPanes();
  let shown: ShownDocument | undefined;
  let openings = 0;

  /** An empty answer from a page that has only just restarted could be saved over a note. */
  function nothingOpen(): never {
    throw new Error('No document is open');
  }

  const warming = setTimeout(() => warmUp(app, panes), IDLE_MS);

  function startOpening(): number {
    clearTimeout(warming);
    shown?.close();
    shown = undefined;
    return ++openings;
  }

  listenForShortcuts((action) => {
    if (action === 'link') shown?.run?.('link');
    else app.tell('shortcut', action);
  });

  // While nothing in the page has the focus, hardware keys still go to the cursor.
  window.addEventListener('keydown', ({ target, key }) => {
    const isStray = target instanceof Node && target.contains(panes.frame);
    if (isStray && key !== 'Tab' && key !== 'Shift') shown?.focus();
  });

  return {
    setLook(look) {
      applyLook(look);
      shown?.restyle();
    },
    open(document) {
      startOpening();
      shown = openDocument(app, panes, document);
    },
    async openBook(request) {
      const opening = startOpening();
      const read = (from: number, to: number) => readBytes(app, from, to);
      const book = await loadBook(request.format, { size: request.size, read });
      if (typeof book === 'string') return book;
      if (opening === openings) shown = showBook(app, panes, book, request);
      return 'opened';
    },
    setLayout: (layout) => shown?.setLayout?.(layout),
    run: (command, argument) => shown?.run?.(command, argument),
    find: (query) => shown?.find(query),
    stepFind: (direction) => shown?.stepFind(direction),
    replace: (replacement, which) => shown?.replace?.(replacement, which),
    outline: () => shown?.outline() ?? [],
    jumpTo: (position) => shown?.jumpTo(position),
    focus: () => shown?.focus(),
    snapshot: () => shown?.snapshot?.() ?? nothingOpen(),
    settle: () => shown?.settle() ?? { revision: 0 },
    printableHtml: (title) => shown?.printableHtml(title) ?? nothingOpen(),
  };
}
