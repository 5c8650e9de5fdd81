import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { EditorState } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';

import { applyLook } from './look';
import { createPanes } from './panes';
import { editorTheme } from '../editor/theme';
import { createPreview } from '../preview/createPreview';
import type { Preview } from '../preview/preview';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, DocumentPage, Layout } from '../protocol/document';

export function createDocumentPage(app: Channel<DocumentHost>): DocumentPage {
  const panes = createPanes();
  const view = new EditorView({ parent: panes.source });
  let preview: Preview | undefined;
  let revision = 0;

  const sendEdits = EditorView.updateListener.of(({ docChanged, changes, state }) => {
    if (!docChanged) return;
    const spans: [number, number, string][] = [];
    const span = { from: Infinity, oldTo: 0, newTo: 0 };
    changes.iterChanges((from, oldTo, _newFrom, newTo, inserted) => {
      spans.push([from, oldTo, inserted.toString()]);
      Object.assign(span, { from: Math.min(span.from, from), oldTo, newTo });
    });
    app.tell('edited', { revision: ++revision, spans, resultingLength: state.doc.length });
    preview?.edit(state.doc, span);
    preview?.keepInView(state.selection.main.head);
  });

  function setLayout({ mode, sideBySide }: Layout): void {
    panes.arrange(mode, sideBySide);
    preview?.setVisible(mode !== 'source');
  }

  function jumpTo(anchor: number): void {
    view.dispatch({ selection: { anchor }, scrollIntoView: true });
    preview?.scrollTo(anchor);
  }

  function onTick(from: number): void {
    const insert = view.state.sliceDoc(from, from + 1) === ' ' ? 'x' : ' ';
    view.dispatch({ changes: { from, to: from + 1, insert } });
  }

  return {
    setLook(look) {
      applyLook(look);
      preview?.restyle();
    },
    open({ text, format, editable, layout, position, focus }) {
      preview?.close();
      panes.preview.replaceChildren();
      revision = 0;
      const extensions = [
        editorTheme,
        history(),
        keymap.of([...defaultKeymap, ...historyKeymap]),
        EditorView.lineWrapping,
        EditorView.editable.of(editable),
        sendEdits,
      ];
      view.setState(EditorState.create({ doc: text, extensions }));
      panes.arrange(layout.mode, layout.sideBySide);
      const options = { pane: panes.preview, source: view.state.doc, app, onScroll() {} };
      preview = format
        ? createPreview({ ...options, format, onTick: editable ? onTick : null })
        : undefined;
      setLayout(layout);
      jumpTo(Math.min(position, text.length));
      if (focus) view.focus();
    },
    setLayout,
    run() {},
    find: (query) => preview?.find(query, 0),
    stepFind: (direction) => preview?.stepFind(direction),
    replace() {},
    outline: () => preview?.outline() ?? [],
    jumpTo,
    focus: () => view.focus(),
    snapshot: () => ({ text: view.state.doc.toString(), revision }),
    settle: () => ({ revision }),
    printableHtml: (title) => preview?.printableHtml(title) ?? Promise.resolve(''),
  };
}
