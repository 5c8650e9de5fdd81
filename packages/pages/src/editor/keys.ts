import { defaultKeymap, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';

import type { Commands } from './commands/commandTable';
import type { Edit } from './commands/edit';

export function runEdit(view: EditorView, edit: Edit | undefined, argument?: string): boolean {
  const transaction = view.state.readOnly ? null : edit?.(view.state, argument);
  if (transaction) view.dispatch(transaction);
  return Boolean(transaction);
}

/** Android keyboards can send Enter as text, alone or after the word that it commits. */
function enterAsText({ enter }: Commands): Extension {
  function handle(view: EditorView, from: number, to: number, text: string): boolean {
    const word = /^(.*)\n$/.exec(text)?.[1];
    if (word === undefined) return false;
    view.dispatch({
      changes: { from, to, insert: word },
      selection: { anchor: from + word.length },
      userEvent: 'input.type',
    });
    return runEdit(view, enter);
  }
  return [
    EditorView.inputHandler.of(handle),
    // Left to itself, Chromium doubles a newline that is typed as text at the end of a line.
    EditorView.domEventHandlers({
      beforeinput({ inputType, data, cancelable }, view) {
        const { from, to } = view.state.selection.main;
        const isPlain = inputType === 'insertText' && cancelable && !view.compositionStarted;
        return isPlain && handle(view, from, to, data ?? '');
      },
    }),
  ];
}

/** Escape and then Tab moves the focus on, which CodeMirror sees to. */
export function editingKeys(commands: Commands): Extension {
  const bind = (name: keyof Commands) => (view: EditorView) => runEdit(view, commands[name]);
  return [
    enterAsText(commands),
    keymap.of([
      { key: 'Enter', run: bind('enter') },
      { key: 'Tab', run: bind('tab'), shift: bind('outdent') },
      { key: 'Mod-b', run: bind('bold'), preventDefault: true },
      { key: 'Mod-i', run: bind('italic'), preventDefault: true },
      ...defaultKeymap,
      ...historyKeymap,
    ]),
  ];
}
