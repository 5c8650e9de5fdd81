import { indentMore } from '@codemirror/commands';

import { change, type Edit, fromCommand, indentOf, insertSnippet, selectedLines } from './edit';

export const indentLines = fromCommand(indentMore);

// CodeMirror's own outdent and Enter rewrite a line's tabs as spaces, which breaks a Makefile.
export const outdentLines: Edit = (state) =>
  change(
    state,
    selectedLines(state).map(({ from, text }) => ({
      from,
      to: from + (/^(?:\t| {1,2})/.exec(text)?.[0].length ?? 0),
    })),
  );

export const insertNewline: Edit = (state) => {
  const { from } = state.selection.main;
  const line = state.doc.lineAt(from);
  return insertSnippet(state, [`\n${indentOf(line.text).slice(0, from - line.from)}`, '', '']);
};

export const insertTab: Edit = (state) =>
  state.selection.main.empty ? insertSnippet(state, ['  ', '', '']) : indentLines(state);
