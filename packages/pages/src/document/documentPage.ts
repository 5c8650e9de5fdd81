import { applyLook } from './look';
import { openDocument, type ShownDocument } from './openDocument';
import { createPanes } from './panes';
import { listenForShortcuts } from './shortcuts';
import { warmUp } from './warmUp';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, DocumentPage } from '../protocol/document';

/** A page that has been given nothing to open by now was loaded ahead of need. */
const IDLE_MS = 150;

export function createDocumentPage(app: Channel<DocumentHost>): DocumentPage {
  const panes = createPanes();
  let shown: ShownDocument | undefined;

  /** An empty answer from a page that has only just restarted could be saved over a note. */
  function required(): ShownDocument {
    if (!shown) throw new Error('No document is open');
    return shown;
  }

  const warming = setTimeout(() => warmUp(app, panes), IDLE_MS);

  listenForShortcuts((action) => {
    if (action === 'link') shown?.run('link');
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
      clearTimeout(warming);
      shown?.close();
      shown = undefined;
      shown = openDocument(app, panes, document);
    },
    setLayout: (layout) => shown?.setLayout(layout),
    run: (command, argument) => shown?.run(command, argument),
    find: (query) => shown?.find(query),
    stepFind: (direction) => shown?.stepFind(direction),
    replace: (replacement, which) => shown?.replace(replacement, which),
    outline: () => shown?.outline() ?? [],
    jumpTo: (position) => shown?.jumpTo(position),
    focus: () => shown?.focus(),
    snapshot: () => required().snapshot(),
    settle: () => shown?.settle() ?? { revision: 0 },
    printableHtml: (title) => required().printableHtml(title),
  };
}
