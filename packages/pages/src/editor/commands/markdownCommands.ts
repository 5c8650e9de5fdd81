import { indentLines, insertNewline, outdentLines } from './codeCommands';
import {
  blockSnippet,
  change,
  type Edit,
  insertSnippet,
  lineOrNull,
  selectedLines,
  snippet,
} from './edit';
import { toggleMark } from './inline';
import { continueList, liftFromNumber, linesToMark, nestUnderNumber } from './lists';
import { codeFences } from '../markup/literalBlocks';

const HEADING = /^#{1,6}(?: +|$)/;
const QUOTE = /^> ?/;

function applyOutsideFences(listEdit: Edit, fallback: Edit): Edit {
  return (state) => {
    const inFence = codeFences.before(state, state.doc.lineAt(state.selection.main.from).number);
    return (inFence ? null : listEdit(state)) ?? fallback(state);
  };
}

/** Steps through three levels, then back to plain text. */
export const cycleHeading: Edit = (state) => {
  const lines = linesToMark(state);
  const marks = lines.map(({ text }) => HEADING.exec(text)?.[0] ?? '');
  const level = marks[0]?.trim().length ?? 0;
  const insert = level < 3 ? `${'#'.repeat(level + 1)} ` : '';
  return change(
    state,
    lines.map(({ from }, index) => ({ from, to: from + (marks[index]?.length ?? 0), insert })),
  );
};

export const toggleQuote: Edit = (state) => {
  const lines = selectedLines(state);
  const isOn = lines.every(({ text }) => QUOTE.test(text));
  return change(
    state,
    lines.map(({ from, text }) =>
      isOn ? { from, to: from + (QUOTE.exec(text)?.[0].length ?? 0) } : { from, insert: '> ' },
    ),
  );
};

/** Marks words within a line, and fences several lines. */
export function toggleSpanOrFence(mark: string, fence: string): Edit {
  const inline = toggleMark(mark);
  return (state) => {
    const lines = selectedLines(state);
    const [first, last] = [lines[0], lines.at(-1)];
    if (!first || !last || first === last) return inline(state);
    const text = state.sliceDoc(first.from, last.to);
    const above = lineOrNull(state, first.number - 1);
    const below = lineOrNull(state, last.number + 1);
    return above?.text.startsWith(fence) && below?.text === fence
      ? insertSnippet(state, ['', text, ''], { from: above.from, to: below.to })
      : insertSnippet(state, [`${fence}\n`, text, `\n${fence}`], { from: first.from, to: last.to });
  };
}

export const insertImage = snippet((description, file) => {
  if (!file) return [`![${description}](`, 'url', ')'];
  const label = description || file.replace(/\.\w+$|[[\]]/g, '');
  return [`![${label}](${/[\s()]/.test(file) ? `<${file}>` : file})`, '', ''];
});

export const insertTable = blockSnippet([
  '| ',
  'Column',
  ' | Column |\n| ------ | ------ |\n|        |        |',
]);

export const handleEnter = applyOutsideFences(continueList, insertNewline);
export const indentItem = applyOutsideFences(nestUnderNumber, indentLines);
export const outdentItem = applyOutsideFences(liftFromNumber, outdentLines);
