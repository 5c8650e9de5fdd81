import {
  type ChangeSpec,
  EditorSelection,
  type EditorState,
  type Line,
  type StateCommand,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';

/** A command. It gives null where it does not apply. */
export type Edit = (state: EditorState, argument?: string) => Transaction | null;

/** Without a `selection`, the old one follows the changes, and ends up after inserted text. */
export function change(
  state: EditorState,
  spec: ChangeSpec,
  selection?: TransactionSpec['selection'],
): Transaction {
  const changes = state.changes(spec);
  const { anchor, head } = state.selection.main;
  return state.update({
    changes,
    selection:
      selection ?? EditorSelection.single(changes.mapPos(anchor, 1), changes.mapPos(head, 1)),
    scrollIntoView: true,
    userEvent: 'input',
  });
}

export function fromCommand(command: StateCommand): Edit {
  return (state) => {
    let result: Transaction | null = null;
    command({ state, dispatch: (transaction) => (result = transaction) });
    return result;
  };
}

export function selectedText(state: EditorState): string {
  return state.sliceDoc(state.selection.main.from, state.selection.main.to);
}

/** A selection that ends at the start of a line does not take that line in. */
export function selectedLines({ doc, selection }: EditorState): Line[] {
  const { from, to } = selection.main;
  const first = doc.lineAt(from).number;
  const last = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({ length: last - first + 1 }, (_, index) => doc.line(first + index));
}

export const lineOrNull = ({ doc }: EditorState, number: number): Line | null =>
  number >= 1 && number <= doc.lines ? doc.line(number) : null;

export const indentOf = (text: string): string => /^[ \t]*/.exec(text)?.[0] ?? '';

/** The middle part is left selected. */
type Snippet = readonly [before: string, selected: string, after: string];

export function insertSnippet(
  state: EditorState,
  [before, selected, after]: Snippet,
  { from, to }: { from: number; to: number } = state.selection.main,
): Transaction {
  const anchor = from + before.length;
  const insert = before + selected + after;
  return change(state, { from, to, insert }, { anchor, head: anchor + selected.length });
}

/** Replaces the selection with a snippet made from it. */
export function snippet(write: (selected: string, argument?: string) => Snippet): Edit {
  return (state, argument) => insertSnippet(state, write(selectedText(state), argument));
}

/** Adds a snippet as a paragraph of its own, below the selection. */
export function blockSnippet([before, selected, after]: Snippet): Edit {
  return (state) => {
    const { number, to } = state.doc.lineAt(state.selection.main.to);
    const isBlank = (at: number): boolean => !lineOrNull(state, at)?.text.trim();
    const gapAbove = isBlank(number) ? (isBlank(number - 1) ? '' : '\n') : '\n\n';
    const gapBelow = isBlank(number + 1) ? '' : '\n';
    return insertSnippet(state, [gapAbove + before, selected, after + gapBelow], { from: to, to });
  };
}
