import { history, selectAll } from '@codemirror/commands';
import { Compartment, EditorState, type Extension, Text } from '@codemirror/state';
import { EditorView, keymap, placeholder } from '@codemirror/view';

import type { CommandName } from './commands/commandTable';
import { hangingIndent } from './hangingIndent';
import { editingKeys, runEdit } from './keys';
import { matchMarks } from './matchMarks';
import { keepCursorInView } from './place';
import { syntaxOf } from './syntaxes';
import { editorTheme } from './theme';
import type { OpenDocument } from '../protocol/document';

interface EditorOptions extends Pick<OpenDocument, 'text' | 'language' | 'editable' | 'position'> {
  readonly wrap: boolean;
}

export interface Editor {
  readonly view: EditorView;
  run(command: CommandName, argument?: string): void;
  setWrap(wrap: boolean): void;
}

const wrapping = new Compartment();
const WRAPPING = [EditorView.lineWrapping, hangingIndent];
const NO_WRAPPING: Extension = [];
const wrappingFor = (wrap: boolean): Extension => (wrap ? WRAPPING : NO_WRAPPING);

const readOnly = [
  EditorState.readOnly.of(true),
  EditorView.editable.of(false),
  // The browser's own would take only the lines that are drawn.
  keymap.of([{ key: 'Mod-a', run: selectAll }]),
];

export function createEditor(
  parent: HTMLElement,
  { text, language, editable, wrap, position }: EditorOptions,
  extensions: Extension,
): Editor {
  const { commands, extension } = syntaxOf(language);
  const view = new EditorView({
    parent,
    doc: Text.of(text.split('\n')),
    selection: { anchor: position },
    extensions: [
      editorTheme,
      EditorView.contentAttributes.of({ 'aria-label': 'Document text', tabindex: '0' }),
      EditorView.cursorScrollMargin.of(24),
      editable ? [history(), editingKeys(commands), placeholder('Start writing…')] : readOnly,
      wrapping.of(wrappingFor(wrap)),
      keepCursorInView,
      matchMarks,
      extensions,
      extension,
    ],
  });
  return {
    view,
    run(command, argument) {
      // An Android keyboard may still hold the last word open, and would write over it later.
      if (view.compositionStarted) view.contentDOM.blur();
      runEdit(view, commands[command], argument);
    },
    setWrap(wanted) {
      if (wrapping.get(view.state) === wrappingFor(wanted)) return;
      view.dispatch({ effects: wrapping.reconfigure(wrappingFor(wanted)) });
    },
  };
}
