import { indentMore, redo, undo } from '@codemirror/commands';

import { change, type Edit, fromCommand, indentOf, insertSnippet, selectedLines } from './edit';
import type { CommandName } from '../../protocol/commands';

/** What each toolbar button, and each key with a meaning of its own, does in one syntax. */
export type Commands = Readonly<Partial<Record<CommandName | 'enter' | 'tab', Edit>>>;

const indent = fromCommand(indentMore);

// CodeMirror's own outdent and Enter rewrite a line's tabs as spaces, which breaks a Makefile.
const outdent: Edit = (state) =>
  change(
    state,
    selectedLines(state).map(({ from, text }) => ({
      from,
      to: from + (/^(?:\t| {1,2})/.exec(text)?.[0].length ?? 0),
    })),
  );

const enter: Edit = (state) => {
  const { from } = state.selection.main;
  const line = state.doc.lineAt(from);
  return insertSnippet(state, [`\n${indentOf(line.text).slice(0, from - line.from)}`, '', '']);
};

const tab: Edit = (state) =>
  state.selection.main.empty ? insertSnippet(state, ['  ', '', '']) : indent(state);

export const codeCommands = {
  undo: fromCommand(undo),
  redo: fromCommand(redo),
  indent,
  outdent,
  enter,
  tab,
} satisfies Commands;
