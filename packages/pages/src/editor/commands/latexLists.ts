import type { EditorState, Line } from '@codemirror/state';

import { type Edit, indentOf, insertSnippet, lineOrNull, selectedLines } from './edit';
import { verbatimBlocks } from '../markup/literalBlocks';

const ITEM = /^[ \t]*\\item\b[ \t]*/;
const LIST_EDGE = /^\s*\\(begin|end)\{(itemize|enumerate|description|quote)\}\s*$/;

/** The environment that this line, and nothing else on it, begins or ends. */
function edgeName(line: Line | null, edge: 'begin' | 'end'): string | undefined {
  const match = LIST_EDGE.exec(line?.text ?? '');
  return match?.[1] === edge ? match[2] : undefined;
}

/** Enter: starts the next `\item`. An empty last one is removed, and the cursor leaves the list. */
export const continueItems: Edit = (state) => {
  const { from, to } = state.selection.main;
  const line = state.doc.lineAt(from);
  const marker = ITEM.exec(line.text)?.[0];
  if (!marker || from < line.from + marker.length || to > line.to) return null;
  if (verbatimBlocks.before(state, line.number)) return null;
  if (marker !== line.text) return insertSnippet(state, [`\n${indentOf(marker)}\\item `, '', '']);
  const below = lineOrNull(state, line.number + 1);
  if (!below || !edgeName(below, 'end')) return insertSnippet(state, ['', '', ''], line);
  const closed = `${below.text}\n${indentOf(below.text)}`;
  return insertSnippet(state, [closed, '', ''], { from: line.from, to: below.to });
};

function enclosing(state: EditorState, first: Line, last: Line) {
  const above = lineOrNull(state, first.number - 1);
  const below = lineOrNull(state, last.number + 1);
  const name = edgeName(above, 'begin');
  return above && below && name && name === edgeName(below, 'end') ? { name, above, below } : null;
}

/** Puts the selected lines in an environment, each after `marker`, or takes them out of it. */
export function toggleEnvironment(name: string, marker = ''): Edit {
  return (state) => {
    const lines = selectedLines(state);
    const [first, last] = [lines[0], lines.at(-1)];
    if (!first || !last) return null;
    const around = enclosing(state, first, last);
    const top = around?.above ?? first;
    const indent = indentOf(top.text);
    const texts = lines.map(({ text }) => text.replace(ITEM, '').trimStart());
    const [opening, lead, closing] =
      around?.name === name
        ? ['', indent, '']
        : [`${indent}\\begin{${name}}\n`, `${indent}  ${marker}`, `\n${indent}\\end{${name}}`];
    const body = texts.map((text) => (text || first === last ? lead + text : '')).join('\n');
    return insertSnippet(
      state,
      first === last ? [opening + body, '', closing] : [opening, body, closing],
      { from: top.from, to: (around?.below ?? last).to },
    );
  };
}
