import { isolateHistory } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';

import { getPreviewByteLimit, LIMITS } from '@foxleaf/core/limits';
import { findMatches } from '@foxleaf/core/text/fold';

import { liveCounts } from './counts/liveCounts';
import { createFinder, MATCH_DEPTH } from './finder';
import { Outbox } from './outbox';
import type { Panes } from './panes';
import { bytesOver } from './size';
import { Spread } from './spread';
import { createEditor } from '../editor/createEditor';
import { searchHitMark } from '../editor/matchMarks';
import { createPreview } from '../preview/createPreview';
import { FORMATS } from '../preview/formats';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, DocumentPage, OpenDocument } from '../protocol/document';

/** What only a document with a source can do. */
type SourceCall = 'setLayout' | 'run' | 'replace' | 'snapshot';

export interface ShownDocument
  extends
    Omit<DocumentPage, 'open' | 'openBook' | 'setLook' | SourceCall>,
    Partial<Pick<DocumentPage, SourceCall>> {
  restyle(): void;
  close(): void;
}

/** Refuses an edit that would make the file too large to be opened again. */
function sizeGuard(crlf: boolean | undefined, onRefused: () => void): Extension {
  return EditorState.transactionFilter.of((transaction) => {
    const over =
      transaction.docChanged && bytesOver(LIMITS.editableBytes, transaction.newDoc, crlf);
    if (!over || over <= bytesOver(LIMITS.editableBytes, transaction.startState.doc, crlf)) {
      return transaction;
    }
    onRefused();
    return [];
  });
}

function tickTask(view: EditorView, from: number): void {
  const box = /^\[([ xX])\]$/.exec(view.state.sliceDoc(from - 1, from + 2));
  if (!box) return;
  view.dispatch({
    changes: { from, to: from + 1, insert: box[1] === ' ' ? 'x' : ' ' },
    annotations: isolateHistory.of('full'),
  });
}

export function openDocument(
  app: Channel<DocumentHost>,
  panes: Panes,
  opened: OpenDocument,
): ShownDocument {
  const { language, format: kind, editable, layout, query, crlf } = opened;
  const [hit] = query ? findMatches(opened.text, query) : [];
  const position = hit?.from ?? Math.min(opened.position, opened.text.length);

  function updated(update: ViewUpdate): void {
    if (!update.docChanged && !update.selectionSet) return;
    if (update.docChanged) outbox.edited(update.changes);
    outbox.moved();
    finder.recount();
    if (update.docChanged) spread.edited(update);
  }

  const editor = createEditor(panes.source, { ...opened, position, wrap: layout.wrap }, [
    EditorView.updateListener.of(updated),
    sizeGuard(crlf, () => app.tell('passedLimit', 'editableBytes')),
    editable ? liveCounts(language, (counts) => app.tell('counted', counts)) : [],
    hit ? searchHitMark(hit) : [],
  ]);
  const { view } = editor;
  const outbox = new Outbox(app, opened.position, () =>
    editable ? view.state.selection.main.head : spread.place().position,
  );
  const spread: Spread = new Spread({
    panes,
    editor,
    layout,
    place: { position, depth: position > 0 && (editable || hit) ? MATCH_DEPTH : 0 },
    makePreview:
      kind &&
      ((onScroll) => {
        const onTick = editable ? (offset: number) => tickTask(view, offset) : null;
        const source = view.state.doc;
        const format = FORMATS[kind];
        return createPreview({ pane: panes.preview, kind, format, source, app, onScroll, onTick });
      }),
    previewBytes: getPreviewByteLimit(kind),
    onMove: () => outbox.moved(),
    onTooLargeToPreview: () => app.tell('passedLimit', 'previewBytes'),
  });
  const finder = createFinder(view, spread, (status) => app.tell('found', status));

  function focus(): void {
    if (spread.mode !== 'preview') view.focus();
    else (panes.preview.querySelector<HTMLElement>('[tabindex]') ?? panes.frame).focus();
  }

  // A notebook's first hit may be spelt with escapes in its JSON, or be only a part of a picture there.
  const findFrom = kind === 'notebook' ? 0 : (hit?.from ?? 0);
  if (query && spread.mode === 'preview') spread.preview()?.find(query, findFrom);
  // The page always takes the keys, but the soft keyboard opens only when it was asked for.
  if (opened.focus || !editable || spread.mode === 'preview') focus();
  else panes.frame.focus();

  return {
    find: finder.find,
    stepFind: finder.stepFind,
    replace: finder.replace,
    focus,
    setLayout(next) {
      const hadFocus = document.hasFocus();
      const wasPreview = spread.mode === 'preview';
      spread.setLayout(next);
      finder.resume();
      if (hadFocus && wasPreview !== (spread.mode === 'preview')) focus();
    },
    run(command, argument) {
      // Only a tick can be seen to change in Preview, so only undo and redo work there.
      if (spread.mode === 'preview' && command !== 'undo' && command !== 'redo') return;
      editor.run(command, argument);
      focus();
    },
    outline: () => spread.preview()?.outline() ?? [],
    jumpTo(target) {
      view.dispatch({ selection: { anchor: Math.min(target, view.state.doc.length) } });
      spread.show({ position: target, depth: 0 });
    },
    snapshot: () => ({ text: view.state.doc.toString(), revision: outbox.revision }),
    settle() {
      outbox.flush();
      return { revision: outbox.revision };
    },
    printableHtml: (title) =>
      spread.preview()?.printableHtml(title) ?? Promise.reject(new Error('There is no preview')),
    restyle() {
      view.requestMeasure();
      spread.restyle();
    },
    close() {
      outbox.cancel();
      spread.close();
      view.destroy();
    },
  };
}
